export const alertRoutes = [
  {
    name: 'Alerts',
    path: 'alerts',
    getComponent: () => require('../../screens/AlertsScreen.js').default,
  },
  {
    name: 'AlertDetail',
    path: 'alert/:alertId',
    getComponent: () => require('../../screens/AlertDetailScreen.js').default,
  },
];
