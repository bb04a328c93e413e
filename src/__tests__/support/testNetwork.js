import { encodeStopList } from '../../domain/stops/stopList.js';
import { METERS_PER_DEGREE_LATITUDE } from '../../utils/geometry.js';

/** The rider's default position. Test stops lie due north or south of it, so distances are exact. */
export const RIDER_POINT = { lat: 41.94, lon: -87.65 };

export const getPointNorthOfRider = (meters) => ({
  lat: RIDER_POINT.lat + meters / METERS_PER_DEGREE_LATITUDE,
  lon: RIDER_POINT.lon,
});

export const TEST_ROUTES = [
  { id: 'cta:Red', shortName: 'Red', longName: 'Red Line', mode: 'rail', color: '#C60C30' },
  { id: 'cta:Brn', shortName: 'Brn', longName: 'Brown Line', mode: 'rail', color: '#62361B' },
  { id: 'cta:22', shortName: '22', longName: 'Clark', mode: 'bus', color: '#565A5C' },
  { id: 'cta:77', shortName: '77', longName: 'Belmont', mode: 'bus', color: '#565A5C' },
  {
    id: 'metra:UP-N',
    shortName: 'UP-N',
    longName: 'Union Pacific North',
    mode: 'commuter',
    color: '#008000',
  },
];

/** Builds a Stop metersNorth of the rider. Its mode is that of its first route. */
export function createStop(id, name, metersNorth, routeIds, fields) {
  return {
    id,
    name,
    ...getPointNorthOfRider(metersNorth),
    mode: TEST_ROUTES.find((route) => route.id === routeIds[0])?.mode,
    parentStationId: null,
    stepFree: true,
    routeIds,
    routeDirections: routeIds.map((routeId) => `${routeId}|${fields?.direction ?? ''}`),
    direction: null,
    fareZone: null,
    ...fields,
  };
}

/** The first four are the CTA stops within 800 m: 1, 2, 4 and 9 minutes' walk at normal speed. */
export const STOPS = {
  clarkBus: createStop('cta:1826', 'Clark & Belmont', 50, ['cta:22'], { direction: 'Southbound' }),
  belmont: createStop('cta:41320', 'Belmont', 110, ['cta:Red', 'cta:Brn']),
  belmontBus: createStop('cta:9293', 'Belmont & Halsted', 200, ['cta:77'], {
    direction: 'Westbound',
  }),
  sheridan: createStop('cta:40080', 'Sheridan', 500, ['cta:Red'], { stepFree: false }),
  fullerton: createStop('cta:41220', 'Fullerton', -1500, ['cta:Red', 'cta:Brn']),
  northClybourn: createStop('cta:40650', 'North/Clybourn', -3000, ['cta:Red'], { stepFree: false }),
  clarkDivision: createStop('cta:40630', 'Clark/Division', -4000, ['cta:Red']),
  chicago: createStop('cta:41450', 'Chicago', -4800, ['cta:Red']),
  grand: createStop('cta:40330', 'Grand', -5400, ['cta:Red']),
  lake: createStop('cta:41660', 'Lake', -6100, ['cta:Red']),
  ravenswood: createStop('metra:RAVENSWOOD', 'Ravenswood', 700, ['metra:UP-N'], { fareZone: 2 }),
  ogilvie: createStop('metra:OTC', 'Ogilvie', -6600, ['metra:UP-N'], { fareZone: 1 }),
};

export const createStopList = ({ routes = TEST_ROUTES, stops = Object.values(STOPS) } = {}) =>
  encodeStopList({ routes, stops });
