// Runs `expo prebuild` in a temporary copy, and checks the native projects that it generates.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plistModule from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import { WIDGET_NAME } from '../src/config/widgets.js';

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PREBUILD_INPUTS = ['package.json', 'app.config.js', 'assets', 'src/config'];

const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

/** expo-dev-client adds the local network one, and its build phase removes it from a release. */
const IOS_USAGE_DESCRIPTIONS = [
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

/** expo-task-manager adds "fetch". */
const IOS_BACKGROUND_MODES = ['fetch', 'location', 'processing'];

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

const IOS_ENTITLEMENTS = [
  'aps-environment',
  'com.apple.developer.usernotifications.time-sensitive',
  APP_GROUPS_KEY,
];

const getName = (element) => element.$['android:name'];

/** The default message is a diff of the two lists. */
const assertSameItems = (actual, expected) =>
  assert.deepEqual([...new Set(actual)].sort(), [...expected].sort());

async function runPrebuild(directory) {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(ROOT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: '1' },
    stdio: 'pipe',
  });
}

async function checkIosProject(directory) {
  const readText = (file) => readFile(path.join(directory, file), 'utf8');
  const readPlist = async (file) => plistModule.default.parse(await readText(file));
  const info = await readPlist('Catch312/Info.plist');
  const entitlements = await readPlist('Catch312/Catch312.entitlements');
  const widgetEntitlements = await readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements');
  const widgetBundle = await readText('ExpoWidgetsTarget/index.swift');
  const project = await readText('Catch312.xcodeproj/project.pbxproj');

  assert.ok(project.includes('ExpoWidgetsTarget.appex'), 'The Xcode project has no widget target');
  assert.ok(
    widgetBundle.includes(`${WIDGET_NAME}()`),
    `The widget bundle has no ${WIDGET_NAME} widget`,
  );
  assert.ok(
    widgetBundle.includes('WidgetLiveActivity()'),
    'The widget bundle has no Live Activity',
  );
  assert.equal(info.NSSupportsLiveActivities, true, 'NSSupportsLiveActivities is not true');
  assertSameItems(widgetEntitlements[APP_GROUPS_KEY], entitlements[APP_GROUPS_KEY]);
  assertSameItems(Object.keys(entitlements), IOS_ENTITLEMENTS);
  assertSameItems(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    IOS_USAGE_DESCRIPTIONS,
  );
  assertSameItems(info.UIBackgroundModes, IOS_BACKGROUND_MODES);
}

/** Gradle merges these into the app's manifest. */
async function readLibraryManifests() {
  const { dependencies } = JSON.parse(
    await readFile(path.join(ROOT_DIRECTORY, 'package.json'), 'utf8'),
  );
  const manifestPaths = Object.keys(dependencies)
    .map((name) =>
      path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
  return Promise.all(
    manifestPaths.map((manifestPath) => configPlugins.XML.readXMLAsync({ path: manifestPath })),
  );
}

async function checkAndroidProject(directory) {
  const app = await readAndroidManifestAsync(
    path.join(directory, 'app/src/main/AndroidManifest.xml'),
  );
  const [application] = app.manifest.application;
  const permissions = [app, ...(await readLibraryManifests())].flatMap(
    ({ manifest }) => manifest?.['uses-permission'] ?? [],
  );
  const blockedNames = permissions
    .filter((element) => element.$['tools:node'] === 'remove')
    .map(getName);

  assertSameItems(application.receiver.map(getName), [`.widget.${WIDGET_NAME}`]);
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup is not false');
  assertSameItems(
    permissions.map(getName).filter((name) => !blockedNames.includes(name)),
    ANDROID_PERMISSIONS,
  );
}

const directory = await mkdtemp(path.join(tmpdir(), 'catch312-prebuild-'));
try {
  await runPrebuild(directory);
  await checkIosProject(path.join(directory, 'ios'));
  await checkAndroidProject(path.join(directory, 'android'));
  console.log(
    'The iOS and Android projects have the widgets, the Live Activity and the expected permissions.',
  );
} finally {
  await rm(directory, { recursive: true });
}
