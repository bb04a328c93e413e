import { LOGO } from './src/config/logo.js';
import { COLORS, FONTS } from './src/config/theme.js';
import { WIDGET_LABEL, WIDGET_NAME } from './src/config/widgets.js';

const APP_ID = 'app.catch312';
const WIDGET_DESCRIPTION = 'The next departures at your favorite stops.';

/** The file of the font 'Outfit_700Bold' is 700Bold/Outfit_700Bold.ttf in its package. */
const getFontPath = (name) =>
  `./node_modules/@expo-google-fonts/outfit/${name.split('_')[1]}/${name}.ttf`;

export default {
  name: 'Catch 312',
  slug: 'catch312',
  scheme: 'catch312',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    // Lets alarms and the stop alert through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: LOGO.backgroundColor,
    },
    // A cloud backup would take the saved location off the phone.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    'expo-background-task',
    'expo-iap',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Catch 312 finds the stops near you and keeps a followed trip up to date. Your location never leaves this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.primary }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: COLORS.dark.background },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: WIDGET_NAME,
            displayName: WIDGET_LABEL,
            description: WIDGET_DESCRIPTION,
            ios: {
              supportedFamilies: ['systemSmall', 'systemMedium'],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [FONTS.medium, FONTS.semibold, FONTS.bold].map(getFontPath),
        widgets: [
          {
            name: WIDGET_NAME,
            label: WIDGET_LABEL,
            description: WIDGET_DESCRIPTION,
            previewImage: './assets/widget-preview.png',
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 1_800_000, // Android's minimum: 30 minutes.
          },
        ],
      },
    ],
  ],
};
