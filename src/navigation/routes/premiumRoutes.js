export const premiumRoutes = [
  {
    name: 'Premium',
    path: 'premium',
    getComponent: () => require('../../screens/PremiumScreen.js').default,
  },
  {
    name: 'RecoveryCodeEntry',
    getComponent: () => require('../../screens/RecoveryCodeEntryScreen.js').default,
  },
];
