const createStation = (id, name, zone, lat, lon) => ({ id, name, zone, lat, lon });
const createBend = (lat, lon) => ({ lat, lon });

const OGILVIE_TO_CLYBOURN = [
  createStation('OTC', 'Chicago OTC', 1, 41.8822, -87.6406),
  createBend(41.8872, -87.6412),
  createBend(41.8962, -87.6502),
  createStation('CLYBOURN', 'Clybourn', 2, 41.9169, -87.6681),
];

/** Metra's feed marks a station as accessible or as unknown, never as inaccessible. */
export const STATION_IDS_WITH_UNKNOWN_ACCESS = new Set([
  'CLYBOURN',
  'HALSTED',
  'BNWESTERN',
  'INDIANHILL',
  '18TH-UP',
  '27TH-UP',
  '47TH-UP',
  '59TH-UP',
  '63RD-UP',
]);

/**
 * Tracks run outbound. An express train runs non-stop from the first station to
 * `firstExpressStopId`. `firstTrainNumber` is the line's first inbound train of the day.
 */
// prettier-ignore
export const METRA_LINES = [
  {
    id: 'BNSF', name: 'Burlington Northern', color: '29C233', textColor: '000000',
    tripPrefix: 'BN', firstTrainNumber: 1200, firstExpressStopId: 'MAINST-DG', offsetMinutes: 15,
    track: [
      createStation('CUS', 'Chicago Union Station', 1, 41.8789, -87.6389), createBend(41.8622, -87.6372),
      createStation('HALSTED', 'Halsted Street', 2, 41.8603, -87.6472), createBend(41.8601, -87.6752),
      createStation('BNWESTERN', 'Western Avenue', 2, 41.8578, -87.6853), createStation('CICERO', 'Cicero', 2, 41.8442, -87.7456),
      createStation('LAVERGNE', 'LaVergne', 2, 41.8356, -87.7833), createStation('BERWYN', 'Berwyn', 2, 41.8331, -87.7936),
      createStation('HARLEM', 'Harlem Ave.', 2, 41.8314, -87.8019), createStation('RIVERSIDE', 'Riverside', 2, 41.8272, -87.82),
      createStation('BROOKFIELD', 'Brookfield', 2, 41.8219, -87.8431), createStation('LAGRANGE', 'LaGrange Road', 3, 41.8158, -87.8711),
      createStation('WESTSPRING', 'Western Springs', 3, 41.8089, -87.9011), createStation('HINSDALE', 'Hinsdale', 3, 41.8028, -87.9283),
      createStation('CLARNDNHIL', 'Clarendon Hills', 3, 41.7969, -87.9536), createStation('WESTMONT', 'Westmont', 3, 41.7956, -87.9764),
      createStation('FAIRVIEWDG', 'Fairview Ave.', 4, 41.7953, -87.9936), createStation('MAINST-DG', 'Downers Grove', 4, 41.7953, -88.0097),
      createStation('BELMONT', 'Belmont', 4, 41.7953, -88.0381), createStation('LISLE', 'Lisle', 4, 41.7978, -88.0719),
      createStation('NAPERVILLE', 'Naperville', 4, 41.7797, -88.1456), createStation('ROUTE59', 'Route 59', 4, 41.7778, -88.2086),
      createStation('AURORA', 'Aurora', 4, 41.7608, -88.3083),
    ],
  },
  {
    id: 'UP-N', name: 'Union Pacific North', color: '008000', textColor: 'FFFFFF',
    tripPrefix: 'UN', firstTrainNumber: 300, firstExpressStopId: 'EVANSTON', offsetMinutes: 18,
    track: [
      ...OGILVIE_TO_CLYBOURN, createBend(41.9312, -87.6735),
      createStation('RAVENSWOOD', 'Ravenswood', 2, 41.9683, -87.6744), createStation('PETERSON', 'Peterson/Ridge', 2, 41.9912, -87.675),
      createStation('ROGERPK', 'Rogers Park', 2, 42.0094, -87.6756), createStation('MAINST', 'Main St.', 2, 42.0333, -87.68),
      createStation('EVANSTON', 'Evanston (Davis St.)', 2, 42.0481, -87.6847), createStation('CENTRALST', 'Central St.', 2, 42.0642, -87.6981),
      createStation('WILMETTE', 'Wilmette', 2, 42.0772, -87.7092), createStation('KENILWORTH', 'Kenilworth', 3, 42.0864, -87.7167),
      createStation('INDIANHILL', 'Indian Hill', 3, 42.0944, -87.7236), createStation('WINNETKA', 'Winnetka', 3, 42.1053, -87.7328),
      createStation('GLENCOE', 'Glencoe', 3, 42.1356, -87.7581), createStation('BRAESIDE', 'Braeside', 4, 42.1528, -87.7725),
      createStation('HIGHLANDPK', 'Highland Park', 4, 42.1833, -87.7975), createStation('HIGHWOOD', 'Highwood', 4, 42.2033, -87.8106),
      createStation('LKFOREST', 'Lake Forest', 4, 42.2525, -87.8397), createStation('LAKEBLUFF', 'Lake Bluff', 4, 42.2797, -87.8467),
      createStation('GRTLAKES', 'Great Lakes', 4, 42.3069, -87.8464), createStation('NCHICAGO', 'North Chicago', 4, 42.3286, -87.8369),
      createStation('WAUKEGAN', 'Waukegan', 4, 42.3606, -87.8283),
    ],
  },
  {
    id: 'UP-NW', name: 'Union Pacific Northwest', color: 'FFE600', textColor: '000000',
    tripPrefix: 'UNW', firstTrainNumber: 600, firstExpressStopId: 'DESPLAINES', offsetMinutes: 6,
    track: [
      ...OGILVIE_TO_CLYBOURN,
      createStation('IRVINGPK', 'Irving Park', 2, 41.9525, -87.7297), createStation('JEFFERSONP', 'Jefferson Park', 2, 41.9714, -87.7633),
      createStation('NORWOODP', 'Norwood Park', 2, 41.9917, -87.7989), createStation('EDISONPK', 'Edison Park', 2, 42.0022, -87.8175),
      createStation('PARKRIDGE', 'Park Ridge', 2, 42.0103, -87.8317), createStation('DESPLAINES', 'Des Plaines', 3, 42.0408, -87.8867),
      createStation('MTPROSPECT', 'Mt. Prospect', 3, 42.0631, -87.9361), createStation('ARLINGTNHT', 'Arlington Heights', 3, 42.0842, -87.9836),
      createStation('PALATINE', 'Palatine', 4, 42.1131, -88.0483), createStation('BARRINGTON', 'Barrington', 4, 42.1528, -88.1319),
      createStation('FOXRG', 'Fox River Grove', 4, 42.1978, -88.2194), createStation('CARY', 'Cary', 4, 42.2089, -88.2414),
      createStation('CRYSTAL', 'Crystal Lake', 4, 42.2442, -88.3172),
    ],
  },
  {
    id: 'ME', name: 'Metra Electric', color: 'EB5C00', textColor: 'FFFFFF',
    tripPrefix: 'ME', firstTrainNumber: 100, firstExpressStopId: 'KENSINGTN', offsetMinutes: 25,
    track: [
      createStation('MILLENNIUM', 'Millennium Station', 1, 41.8842, -87.6231), createStation('VANBUREN', 'Van Buren Street', 1, 41.8769, -87.6231),
      createStation('MUSEUM', 'Museum Campus/11th St.', 1, 41.8686, -87.6214), createStation('18TH-UP', '18th Street', 2, 41.8583, -87.6181),
      createStation('MCCORMICK', 'McCormick Place', 2, 41.8514, -87.6164), createStation('27TH-UP', '27th St.', 2, 41.8442, -87.6133),
      createStation('47TH-UP', '47th St. (Kenwood)', 2, 41.81, -87.5914), createStation('51ST-53RD', '51st/53rd St. (Hyde Park)', 2, 41.8, -87.5869),
      createStation('55-56-57TH', '55th - 56th - 57th St.', 2, 41.7933, -87.5875), createStation('59TH-UP', '59th St. (U. of Chicago)', 2, 41.7881, -87.5886),
      createStation('63RD-UP', '63rd Street', 2, 41.7803, -87.5906), createStation('KENSINGTN', 'Kensington', 2, 41.6858, -87.6122),
      createStation('RIVERDALE', 'Riverdale', 2, 41.6467, -87.6233), createStation('HARVEY', 'Harvey', 3, 41.6083, -87.6439),
      createStation('HOMEWOOD', 'Homewood', 3, 41.5622, -87.6686), createStation('FLOSSMOOR', 'Flossmoor', 3, 41.5431, -87.6786),
      createStation('MATTESON', 'Matteson', 3, 41.4986, -87.7022), createStation('UNIVERSITY', 'University Park', 3, 41.4594, -87.7233),
    ],
  },
];
