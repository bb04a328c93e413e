const getSectionScreen = () => require('../../screens/GuideSectionScreen.js').default;

export const guideRoutes = [
  { name: 'Fares', getComponent: getSectionScreen },
  { name: 'HowToPay', getComponent: getSectionScreen },
  { name: 'Symbols', getComponent: () => require('../../screens/SymbolsScreen.js').default },
  { name: 'Tutorials', getComponent: () => require('../../screens/TutorialsScreen.js').default },
  { name: 'Tutorial', getComponent: () => require('../../screens/TutorialScreen.js').default },
  {
    name: 'HolidayService',
    getComponent: () => require('../../screens/HolidayServiceScreen.js').default,
  },
];
