export const tripRoutes = [
  {
    name: 'AlightingPicker',
    isSheet: true,
    getComponent: () => require('../../screens/AlightingPickerScreen.js').default,
  },
  {
    name: 'FollowTrip',
    path: 'trip',
    // A swipe on this screen pans the map or moves the sheet.
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
    getComponent: () => require('../../screens/FollowTripScreen.js').default,
  },
  {
    name: 'SharedTripEntry',
    getComponent: () => require('../../screens/SharedTripEntryScreen.js').default,
  },
  {
    name: 'SharedTrip',
    path: 'share/:code',
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
    getComponent: () => require('../../screens/SharedTripScreen.js').default,
  },
];
