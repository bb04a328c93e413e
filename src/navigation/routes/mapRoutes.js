export const mapRoutes = [
  {
    name: 'SystemMap',
    path: 'map',
    getComponent: () => require('../../screens/SystemMapScreen.js').default,
  },
  { name: 'Lines', getComponent: () => require('../../screens/LinesScreen.js').default },
  {
    name: 'LineStations',
    getComponent: () => require('../../screens/LineStationsScreen.js').default,
  },
  {
    name: 'PointPicker',
    getComponent: () => require('../../screens/PointPickerScreen.js').default,
  },
];
