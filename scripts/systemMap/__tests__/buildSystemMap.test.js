import { importTimetable } from '../../../server/timetable/importTimetable.js';
import { toPoint } from '../../../src/domain/map/features.js';
import { createPath } from '../../../src/domain/map/path.js';
import { createTemporaryPaths, writeFeed } from '../../__tests__/testSources.js';
import { buildSystemMap } from '../buildSystemMap.js';

const getPath = createTemporaryPaths();

// Stops are [id, meters north, meters east].
const SOUTH = ['South', 0, 0];
const JUNCTION = ['Junction', 2000, 0];
const NORTH = ['North', 4000, 0];
const FAR_NORTH = ['FarNorth', 6000, 0];
const WEST = ['West', 2000, -2000];
const EAST = ['East', 2000, 2000];

async function buildFromPatterns(patterns) {
  const cta = await importTimetable({
    agencyId: 'cta',
    zipPath: await writeFeed(getPath('cta.zip'), patterns),
  });
  return buildSystemMap({ cta, metra: { routes: [] } });
}

const getKilometers = (lines) =>
  lines.reduce((total, coordinates) => total + createPath(coordinates.map(toPoint)).at(-1).end, 0) /
  1000;

/** Returns how many strands east of the track a line is drawn at its southern end. */
function getEastOffset({ strands }) {
  const isNorthbound = strands[0].coordinates[0][1] < strands.at(-1).coordinates.at(-1)[1];
  return isNorthbound ? strands[0].offset : -strands.at(-1).offset;
}

test('two lines on one track are a strand apart, although they run in opposite directions', async () => {
  const { railLines } = await buildFromPatterns([
    { routeId: 'Red', stops: [SOUTH, JUNCTION, NORTH] },
    { routeId: 'Brn', stops: [NORTH, JUNCTION, SOUTH] },
  ]);

  expect(railLines.map(getEastOffset).sort()).toEqual([-0.5, 0.5]);
});

test('a line returns to the middle of its track after the other one leaves', async () => {
  const { railLines } = await buildFromPatterns([
    { routeId: 'Brn', stops: [SOUTH, JUNCTION, WEST] },
    { routeId: 'Red', stops: [SOUTH, JUNCTION, NORTH] },
  ]);

  expect(railLines.map(({ strands }) => Math.abs(strands.at(-1).offset))).toEqual([0, 0]);
});

test('lines that only cross are not moved', async () => {
  const { railLines } = await buildFromPatterns([
    { routeId: 'Red', stops: [SOUTH, NORTH] },
    { routeId: 'Blue', stops: [WEST, EAST] },
  ]);

  expect(railLines.map(({ strands }) => strands.length)).toEqual([1, 1]);
});

test('a round trip draws its track once', async () => {
  const { railLines } = await buildFromPatterns([
    { routeId: 'Brn', stops: [SOUTH, JUNCTION, NORTH, JUNCTION, SOUTH] },
  ]);

  expect(getKilometers(railLines[0].strands.map(({ coordinates }) => coordinates))).toBeCloseTo(
    4,
    1,
  );
});

test('a station knows how many strands run under it', async () => {
  const { stations } = await buildFromPatterns([
    { routeId: 'Brn', stops: [SOUTH, JUNCTION, WEST] },
    { routeId: 'Red', stops: [SOUTH, JUNCTION, NORTH] },
  ]);

  expect(stations['cta:South']).toMatchObject({ strandCount: 2, isEastWest: false });
  expect(stations['cta:West']).toMatchObject({ strandCount: 1, isEastWest: true });
});

test('a branch is listed after the trunk, and both ends are terminals', async () => {
  const { railLines } = await buildFromPatterns([
    { routeId: 'G', stops: [SOUTH, JUNCTION, NORTH, FAR_NORTH] },
    { routeId: 'G', stops: [WEST, JUNCTION, SOUTH] },
  ]);

  expect(railLines[0].stationIds).toEqual(
    ['South', 'Junction', 'North', 'FarNorth', 'West'].map((id) => `cta:${id}`),
  );
  expect(railLines[0].terminalIds.sort()).toEqual(['cta:FarNorth', 'cta:South', 'cta:West']);
});

test('a rare bus pattern that serves no stop of its own is not drawn', async () => {
  const { busLines } = await buildFromPatterns([
    { routeId: '8', routeType: 3, stops: [SOUTH, JUNCTION, WEST], tripCount: 20 },
    { routeId: '8', routeType: 3, stops: [SOUTH, WEST] },
  ]);

  expect(getKilometers(busLines[0].paths)).toBeCloseTo(4, 1);
});
