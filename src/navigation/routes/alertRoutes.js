export const alertRoutes = [
  {
    name: 'StopDetail',
    path: 'stop/:stopId',
    getComponent: () => require('../../screens/StopDetailScreen.js').default,
  },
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
  {
    name: 'FavoriteOptions',
    isSheet: true,
    getComponent: () => require('../../screens/FavoriteOptionsScreen.js').default,
  },
  {
    name: 'FavoriteLimit',
    isSheet: true,
    getComponent: () => require('../../screens/FavoriteLimitScreen.js').default,
  },
];
