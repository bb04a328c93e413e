export const settingsRoutes = [
  {
    name: 'OfflineSchedule',
    getComponent: () => require('../../screens/OfflineScheduleScreen.js').default,
  },
  {
    name: 'WidgetHelp',
    path: 'widgets',
    getComponent: () => require('../../screens/WidgetHelpScreen.js').default,
  },
  { name: 'About', getComponent: () => require('../../screens/AboutScreen.js').default },
  { name: 'Privacy', getComponent: () => require('../../screens/PrivacyScreen.js').default },
];
