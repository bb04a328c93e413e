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
  { name: 'About', getComponent: () => require('../../screens/AboutScreen.js').default },
  { name: 'Privacy', getComponent: () => require('../../screens/PrivacyScreen.js').default },
];
