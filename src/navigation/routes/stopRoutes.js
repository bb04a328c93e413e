export const stopRoutes = [
  {
    name: 'StopDetail',
    path: 'stop/:stopId',
    getComponent: () => require('../../screens/StopDetailScreen.js').default,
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
