/** The route as a rider says it: "Red Line", "22 bus" or "Metra UP-N". */
export function getSpokenRouteName(route) {
  if (route.mode === 'rail') return route.longName;
  return route.mode === 'bus' ? `${route.shortName} bus` : `Metra ${route.shortName}`;
}

/** "Red Line to Howard" */
export const getSpokenDirection = (route, headsign) =>
  `${getSpokenRouteName(route)} to ${headsign}`;

export const getVehicleNoun = (route) => (route.mode === 'bus' ? 'bus' : 'train');
