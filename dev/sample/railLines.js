/** `stopsAt` names the only stations that the line serves on that track. */
const createLeg = (track, stopsAt) => ({ track, isReversed: false, stopsAt });
const createReversedLeg = (track, stopsAt) => ({ track, isReversed: true, stopsAt });

const reverseLegs = (legs) =>
  legs.map((leg) => ({ ...leg, isReversed: !leg.isReversed })).reverse();
const addHeadsign = (legs, headsign) => legs.map((leg) => ({ ...leg, headsign }));

/** One pattern for each direction. */
const runBothWays = (legs, headsign, returnHeadsign, options) => [
  { directionId: 0, legs: addHeadsign(legs, headsign), ...options },
  { directionId: 1, legs: addHeadsign(reverseLegs(legs), returnHeadsign), ...options },
];

/** A single pattern, as CTA publishes it. The sign changes at the first Loop station. */
const runAroundLoop = (approachLegs, loopLegs, homeHeadsign, options) => [
  {
    directionId: 0,
    legs: [
      ...addHeadsign(approachLegs, 'Loop'),
      ...addHeadsign([...loopLegs, ...reverseLegs(approachLegs)], homeHeadsign),
    ],
    ...options,
  },
];

const CLOCKWISE_LOOP = [createLeg('loopNorthEast'), createLeg('loopSouthWest')];
const GREEN_TRUNK = ['lakeStreet', 'westLoop', 'loopNorthEast', 'southLoop', 'southSide'].map(
  (track) => createLeg(track),
);

// prettier-ignore
export const RAIL_LINES = [
  {
    id: 'Red', name: 'Red Line', color: 'C60C30', headwayMinutes: 6,
    patterns: runBothWays(
      [createLeg('northSide'), createLeg('lakeview', ['Belmont', 'Fullerton']), createLeg('stateStreet')],
      '95th/Dan Ryan', 'Howard',
    ),
  },
  {
    id: 'Blue', name: 'Blue Line', color: '00A1DE', headwayMinutes: 7,
    patterns: runBothWays([createLeg('blue')], 'Forest Park', "O'Hare"),
  },
  {
    id: 'Brn', name: 'Brown Line', color: '62361B', headwayMinutes: 8,
    patterns: runAroundLoop(
      [createLeg('ravenswood'), createLeg('lakeview'), createLeg('nearNorth')],
      reverseLegs(CLOCKWISE_LOOP), 'Kimball',
    ),
  },
  {
    id: 'G', name: 'Green Line', color: '009B3A', headwayMinutes: 18,
    patterns: [
      ...runBothWays([...GREEN_TRUNK, createLeg('woodlawn')], 'Cottage Grove', 'Harlem/Lake'),
      ...runBothWays([...GREEN_TRUNK, createLeg('englewood')], 'Ashland/63rd', 'Harlem/Lake', { offsetMinutes: 9 }),
    ],
  },
  {
    id: 'Org', name: 'Orange Line', color: 'F9461C', headwayMinutes: 9,
    patterns: runAroundLoop(
      [createReversedLeg('midway'), createReversedLeg('southLoop')],
      [createLeg('loopSouthWest'), createLeg('loopNorthEast')], 'Midway',
    ),
  },
  {
    id: 'P', name: 'Purple Line', color: '522398', headwayMinutes: 12,
    patterns: [
      ...runBothWays([createLeg('evanston')], 'Howard', 'Linden', { period: 'offPeak' }),
      ...runAroundLoop(
        [createLeg('evanston'), createLeg('northSide', ['Wilson']), createLeg('lakeview'), createLeg('nearNorth')],
        CLOCKWISE_LOOP, 'Linden', { period: 'peak' },
      ),
    ],
  },
  {
    id: 'Pink', name: 'Pink Line', color: 'E27EA6', headwayMinutes: 10,
    patterns: runAroundLoop([createLeg('cermak'), createLeg('westLoop')], CLOCKWISE_LOOP, '54th/Cermak'),
  },
  {
    id: 'Y', name: 'Yellow Line', color: 'F9E300', textColor: '000000', headwayMinutes: 12,
    patterns: runBothWays([createLeg('skokie')], 'Howard', 'Skokie'),
  },
];
