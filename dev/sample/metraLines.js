const station = (id, name, zone, lat, lon) => ({ id, name, zone, lat, lon });
const bend = (lat, lon) => ({ lat, lon });

const OGILVIE_TO_CLYBOURN = [
  station('OTC', 'Chicago OTC', 1, 41.8822, -87.6406),
  bend(41.8872, -87.6412),
  bend(41.8962, -87.6502),
  station('CLYBOURN', 'Clybourn', 2, 41.9169, -87.6681),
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
      station('CUS', 'Chicago Union Station', 1, 41.8789, -87.6389), bend(41.8622, -87.6372),
      station('HALSTED', 'Halsted Street', 2, 41.8603, -87.6472), bend(41.8601, -87.6752),
      station('BNWESTERN', 'Western Avenue', 2, 41.8578, -87.6853), station('CICERO', 'Cicero', 2, 41.8442, -87.7456),
      station('LAVERGNE', 'LaVergne', 2, 41.8356, -87.7833), station('BERWYN', 'Berwyn', 2, 41.8331, -87.7936),
      station('HARLEM', 'Harlem Ave.', 2, 41.8314, -87.8019), station('RIVERSIDE', 'Riverside', 2, 41.8272, -87.82),
      station('BROOKFIELD', 'Brookfield', 2, 41.8219, -87.8431), station('LAGRANGE', 'LaGrange Road', 3, 41.8158, -87.8711),
      station('WESTSPRING', 'Western Springs', 3, 41.8089, -87.9011), station('HINSDALE', 'Hinsdale', 3, 41.8028, -87.9283),
      station('CLARNDNHIL', 'Clarendon Hills', 3, 41.7969, -87.9536), station('WESTMONT', 'Westmont', 3, 41.7956, -87.9764),
      station('FAIRVIEWDG', 'Fairview Ave.', 4, 41.7953, -87.9936), station('MAINST-DG', 'Downers Grove', 4, 41.7953, -88.0097),
      station('BELMONT', 'Belmont', 4, 41.7953, -88.0381), station('LISLE', 'Lisle', 4, 41.7978, -88.0719),
      station('NAPERVILLE', 'Naperville', 4, 41.7797, -88.1456), station('ROUTE59', 'Route 59', 4, 41.7778, -88.2086),
      station('AURORA', 'Aurora', 4, 41.7608, -88.3083),
    ],
  },
  {
    id: 'UP-N', name: 'Union Pacific North', color: '008000', textColor: 'FFFFFF',
    tripPrefix: 'UN', firstTrainNumber: 300, firstExpressStopId: 'EVANSTON', offsetMinutes: 18,
    track: [
      ...OGILVIE_TO_CLYBOURN, bend(41.9312, -87.6735),
      station('RAVENSWOOD', 'Ravenswood', 2, 41.9683, -87.6744), station('PETERSON', 'Peterson/Ridge', 2, 41.9912, -87.675),
      station('ROGERPK', 'Rogers Park', 2, 42.0094, -87.6756), station('MAINST', 'Main St.', 2, 42.0333, -87.68),
      station('EVANSTON', 'Evanston (Davis St.)', 2, 42.0481, -87.6847), station('CENTRALST', 'Central St.', 2, 42.0642, -87.6981),
      station('WILMETTE', 'Wilmette', 2, 42.0772, -87.7092), station('KENILWORTH', 'Kenilworth', 3, 42.0864, -87.7167),
      station('INDIANHILL', 'Indian Hill', 3, 42.0944, -87.7236), station('WINNETKA', 'Winnetka', 3, 42.1053, -87.7328),
      station('GLENCOE', 'Glencoe', 3, 42.1356, -87.7581), station('BRAESIDE', 'Braeside', 4, 42.1528, -87.7725),
      station('HIGHLANDPK', 'Highland Park', 4, 42.1833, -87.7975), station('HIGHWOOD', 'Highwood', 4, 42.2033, -87.8106),
      station('LKFOREST', 'Lake Forest', 4, 42.2525, -87.8397), station('LAKEBLUFF', 'Lake Bluff', 4, 42.2797, -87.8467),
      station('GRTLAKES', 'Great Lakes', 4, 42.3069, -87.8464), station('NCHICAGO', 'North Chicago', 4, 42.3286, -87.8369),
      station('WAUKEGAN', 'Waukegan', 4, 42.3606, -87.8283),
    ],
  },
  {
    id: 'UP-NW', name: 'Union Pacific Northwest', color: 'FFE600', textColor: '000000',
    tripPrefix: 'UNW', firstTrainNumber: 600, firstExpressStopId: 'DESPLAINES', offsetMinutes: 6,
    track: [
      ...OGILVIE_TO_CLYBOURN,
      station('IRVINGPK', 'Irving Park', 2, 41.9525, -87.7297), station('JEFFERSONP', 'Jefferson Park', 2, 41.9714, -87.7633),
      station('NORWOODP', 'Norwood Park', 2, 41.9917, -87.7989), station('EDISONPK', 'Edison Park', 2, 42.0022, -87.8175),
      station('PARKRIDGE', 'Park Ridge', 2, 42.0103, -87.8317), station('DESPLAINES', 'Des Plaines', 3, 42.0408, -87.8867),
      station('MTPROSPECT', 'Mt. Prospect', 3, 42.0631, -87.9361), station('ARLINGTNHT', 'Arlington Heights', 3, 42.0842, -87.9836),
      station('PALATINE', 'Palatine', 4, 42.1131, -88.0483), station('BARRINGTON', 'Barrington', 4, 42.1528, -88.1319),
      station('FOXRG', 'Fox River Grove', 4, 42.1978, -88.2194), station('CARY', 'Cary', 4, 42.2089, -88.2414),
      station('CRYSTAL', 'Crystal Lake', 4, 42.2442, -88.3172),
    ],
  },
  {
    id: 'ME', name: 'Metra Electric', color: 'EB5C00', textColor: 'FFFFFF',
    tripPrefix: 'ME', firstTrainNumber: 100, firstExpressStopId: 'KENSINGTN', offsetMinutes: 25,
    track: [
      station('MILLENNIUM', 'Millennium Station', 1, 41.8842, -87.6231), station('VANBUREN', 'Van Buren Street', 1, 41.8769, -87.6231),
      station('MUSEUM', 'Museum Campus/11th St.', 1, 41.8686, -87.6214), station('18TH-UP', '18th Street', 2, 41.8583, -87.6181),
      station('MCCORMICK', 'McCormick Place', 2, 41.8514, -87.6164), station('27TH-UP', '27th St.', 2, 41.8442, -87.6133),
      station('47TH-UP', '47th St. (Kenwood)', 2, 41.81, -87.5914), station('51ST-53RD', '51st/53rd St. (Hyde Park)', 2, 41.8, -87.5869),
      station('55-56-57TH', '55th - 56th - 57th St.', 2, 41.7933, -87.5875), station('59TH-UP', '59th St. (U. of Chicago)', 2, 41.7881, -87.5886),
      station('63RD-UP', '63rd Street', 2, 41.7803, -87.5906), station('KENSINGTN', 'Kensington', 2, 41.6858, -87.6122),
      station('RIVERDALE', 'Riverdale', 2, 41.6467, -87.6233), station('HARVEY', 'Harvey', 3, 41.6083, -87.6439),
      station('HOMEWOOD', 'Homewood', 3, 41.5622, -87.6686), station('FLOSSMOOR', 'Flossmoor', 3, 41.5431, -87.6786),
      station('MATTESON', 'Matteson', 3, 41.4986, -87.7022), station('UNIVERSITY', 'University Park', 3, 41.4594, -87.7233),
    ],
  },
];
