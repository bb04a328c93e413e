/** On iOS 26 a swipe from anywhere goes back, which would take pans away from the map. */
const MAP_OPTIONS = { fullScreenGestureEnabled: false };

export const mapRoutes = [
  {
    name: 'SystemMap',
    path: 'map',
    options: MAP_OPTIONS,
    getComponent: () => require('../../screens/SystemMapScreen.js').default,
  },
  { name: 'Lines', getComponent: () => require('../../screens/LinesScreen.js').default },
  {
    name: 'LineStations',
    getComponent: () => require('../../screens/LineStationsScreen.js').default,
  },
  {
    name: 'PointPicker',
    options: MAP_OPTIONS,
    getComponent: () => require('../../screens/PointPickerScreen.js').default,
  },
];
