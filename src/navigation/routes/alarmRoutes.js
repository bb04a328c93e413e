export const alarmRoutes = [
  {
    name: 'Alarms',
    path: 'alarms',
    getComponent: () => require('../../screens/AlarmsScreen.js').default,
  },
  {
    name: 'AlarmEditor',
    getComponent: () => require('../../screens/AlarmEditorScreen.js').default,
  },
  {
    name: 'StopAlert',
    isSheet: true,
    getComponent: () => require('../../screens/StopAlertScreen.js').default,
  },
  {
    name: 'LockScreen',
    isSheet: true,
    getComponent: () => require('../../screens/LockScreenScreen.js').default,
  },
];
