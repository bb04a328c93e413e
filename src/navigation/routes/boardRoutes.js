export const boardRoutes = [
  { name: 'Onboarding', getComponent: () => require('../../screens/OnboardingScreen.js').default },
  { name: 'Search', getComponent: () => require('../../screens/SearchScreen.js').default },
  {
    name: 'BoardFilter',
    isSheet: true,
    getComponent: () => require('../../screens/BoardFilterScreen.js').default,
  },
];
