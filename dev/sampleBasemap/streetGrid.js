import { EAST_WEST_STREETS, getGridPoint, NORTH_SOUTH_STREETS } from '../sample/streets.js';

const CITY = { south: 41.7215, west: -87.8339, north: 42.0196, east: -87.52 };
const REGION = { south: 41.3, west: -88.6, north: 42.75, east: -87.2 };

/** Chicago has eight blocks to the mile, and suburban arterials follow the mile survey. */
const BLOCK = { lat: 0.00182, lon: 0.00244 };
const ARTERIAL_BLOCK_COUNT = 16;

// prettier-ignore
const SIDE_STREETS = new Set([
  'Granville', 'Thorndale', 'Berwyn', 'Argyle', 'Wilson', 'Grace', 'Roscoe', 'Wellington', 'Wrightwood',
  'Webster', 'Pacific', 'Oriole', 'Leavitt', 'Paulina', 'Southport', 'Sheffield', 'Morgan', 'Jefferson',
]);

/** Any other street is an avenue. */
// prettier-ignore
const NAMES_BY_SUFFIX = {
  Street: [
    'Howard', 'Argyle', 'Grace', 'Addison', 'Roscoe', 'Division', 'Lake', 'Randolph', 'Madison', 'Adams',
    'Van Buren', 'Harrison', 'Taylor', 'Leavitt', 'Paulina', 'Morgan', 'Halsted', 'Jefferson', 'Canal',
    'Franklin', 'State', 'Clark',
  ],
  Road: ['Irving Park', 'Roosevelt', 'Cermak', 'Pershing', 'Pulaski', 'Sheridan'],
  Boulevard: ['Pratt', 'Garfield'],
  Parkway: ['Diversey'],
  Court: ['Fairbanks'],
};

function getFullName(name) {
  if (/(Street|Avenue|Broadway)$/.test(name)) return name;
  const suffixes = Object.keys(NAMES_BY_SUFFIX);
  return `${name} ${suffixes.find((suffix) => NAMES_BY_SUFFIX[suffix].includes(name)) ?? 'Avenue'}`;
}

/** Returns evenly spaced values from first to last, about `spacing` apart. */
function subdivideRange(first, last, spacing) {
  const stepCount = Math.max(1, Math.round((last - first) / spacing));
  return Array.from(
    { length: stepCount + 1 },
    (_, step) => first + ((last - first) * step) / stepCount,
  );
}

/** Returns the positions of the unnamed streets that fill the gaps between named ones. */
function fillGaps(positions, spacing) {
  const sorted = [...positions].sort((first, second) => first - second);
  return sorted
    .slice(1)
    .flatMap((last, index) => subdivideRange(sorted[index], last, spacing).slice(1, -1));
}

const traceEastWest = (lat, { west, east }) =>
  subdivideRange(west, east, BLOCK.lon / 2).map((lon) => getGridPoint({ lat, lon }));

const traceNorthSouth = (lon, { south, north }) =>
  subdivideRange(south, north, BLOCK.lat / 2).map((lat) => getGridPoint({ lat, lon }));

function listNamedStreets() {
  const toStreet = (name, points) => ({
    name: getFullName(name),
    kind: SIDE_STREETS.has(name) ? 'minor_road' : 'major_road',
    points,
  });
  return [
    ...Object.entries(EAST_WEST_STREETS).map(([name, lat]) =>
      toStreet(name, traceEastWest(lat, CITY)),
    ),
    ...Object.entries(NORTH_SOUTH_STREETS).map(([name, { lon, path, ...extent }]) =>
      toStreet(
        name,
        path?.map((point) => ({ lat: point[0], lon: point[1] })) ??
          traceNorthSouth(lon, { ...CITY, ...extent }),
      ),
    ),
  ];
}

function listUnnamedStreets() {
  const lons = Object.values(NORTH_SOUTH_STREETS).flatMap(({ lon }) => lon ?? []);
  return [
    ...fillGaps(Object.values(EAST_WEST_STREETS), BLOCK.lat).map((lat) => traceEastWest(lat, CITY)),
    ...fillGaps([...lons, CITY.east], BLOCK.lon).map((lon) => traceNorthSouth(lon, CITY)),
  ].map((points) => ({ kind: 'minor_road', points }));
}

function listSuburbanArterials() {
  const isBetween = (value, min, max) => value > min && value < max;
  const lats = subdivideRange(REGION.south, REGION.north, BLOCK.lat * ARTERIAL_BLOCK_COUNT);
  const lons = subdivideRange(REGION.west, REGION.east, BLOCK.lon * ARTERIAL_BLOCK_COUNT);
  return [
    ...lats.map((lat) =>
      traceEastWest(
        lat,
        isBetween(lat, CITY.south, CITY.north) ? { ...REGION, east: CITY.west } : REGION,
      ),
    ),
    ...lons.flatMap((lon) =>
      lon > CITY.west
        ? [
            traceNorthSouth(lon, { ...REGION, north: CITY.south }),
            traceNorthSouth(lon, { ...REGION, south: CITY.north }),
          ]
        : [traceNorthSouth(lon, REGION)],
    ),
  ].map((points) => ({ kind: 'major_road', points }));
}

/** Returns the grid as `{ name, kind, points }`, before it is cut at the lake and the parks. */
export function listGridStreets() {
  return [...listNamedStreets(), ...listUnnamedStreets(), ...listSuburbanArterials()];
}
