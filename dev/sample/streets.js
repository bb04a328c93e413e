/**
 * Chicago's street grid, approximately. The grid is rotated about 1.3 degrees from true north, so
 * a street's coordinate is given where it meets REFERENCE_POINT's axis and drifts from there.
 */
const REFERENCE_POINT = { lat: 41.88, lon: -87.65 };
const LAT_DRIFT_PER_LON = 0.012;
const LON_DRIFT_PER_LAT = -0.031;

const DOWNTOWN = { south: 41.86, north: 41.9 };
const SOUTH_OF_NORTH_AVENUE = { north: 41.912 };

/** Latitude of each east-west street, from north to south. */
// prettier-ignore
export const EAST_WEST_STREETS = {
  Howard: 42.0196, Touhy: 42.0129, Pratt: 42.0056, Devon: 41.9983, Granville: 41.9947,
  Thorndale: 41.9902, 'Bryn Mawr': 41.9837, Berwyn: 41.9781, Foster: 41.9764, Argyle: 41.9733,
  Lawrence: 41.9692, Wilson: 41.9655, Montrose: 41.9619, 'Irving Park': 41.9546, Grace: 41.951,
  Addison: 41.9473, Roscoe: 41.9436, Belmont: 41.94, Wellington: 41.9364, Diversey: 41.9327,
  Wrightwood: 41.9291, Fullerton: 41.9254, Webster: 41.9218, Armitage: 41.9181,
  'North Avenue': 41.9109, Division: 41.9036, Chicago: 41.8964, Grand: 41.8912, Lake: 41.8855,
  Randolph: 41.8843, Madison: 41.8818, Adams: 41.8792, 'Van Buren': 41.8766, Harrison: 41.8743,
  Taylor: 41.8695, Roosevelt: 41.8671, '18th Street': 41.8579, Cermak: 41.8527,
  '26th Street': 41.8453, '31st Street': 41.838, '35th Street': 41.8307, Pershing: 41.8234,
  '43rd Street': 41.8161, '47th Street': 41.8088, '51st Street': 41.8015, Garfield: 41.7942,
  '59th Street': 41.787, '63rd Street': 41.7797, '69th Street': 41.7688, '75th Street': 41.7579,
  '79th Street': 41.7506, '83rd Street': 41.7433, '87th Street': 41.736, '95th Street': 41.7215,
};

/** Each north-south street: its longitude, or the [lat, lon] path of a diagonal from the south. */
// prettier-ignore
export const NORTH_SOUTH_STREETS = {
  Cumberland: { lon: -87.8339 }, Pacific: { lon: -87.8243 }, Oriole: { lon: -87.8146 },
  Harlem: { lon: -87.8049 }, 'Oak Park': { lon: -87.7945 }, Narragansett: { lon: -87.7846 },
  Austin: { lon: -87.7747 }, Central: { lon: -87.7648 }, Laramie: { lon: -87.755 },
  Cicero: { lon: -87.7452 }, Kostner: { lon: -87.7354 }, Pulaski: { lon: -87.7256 },
  'Central Park': { lon: -87.7158 }, Kimball: { lon: -87.7109, south: 41.912 },
  Kedzie: { lon: -87.706 }, California: { lon: -87.6962 }, Western: { lon: -87.6864 },
  Leavitt: { lon: -87.6814 }, Damen: { lon: -87.6765 }, Paulina: { lon: -87.6692 },
  Ashland: { lon: -87.6667 }, Southport: { lon: -87.6619, south: 41.918 },
  Racine: { lon: -87.657 }, Sheffield: { lon: -87.6521, south: 41.912 },
  Morgan: { lon: -87.6521, ...SOUTH_OF_NORTH_AVENUE }, Halsted: { lon: -87.6473 },
  Jefferson: { lon: -87.6426, ...DOWNTOWN }, Canal: { lon: -87.6397, north: 41.888 },
  Franklin: { lon: -87.6353, ...DOWNTOWN }, State: { lon: -87.6277, ...SOUTH_OF_NORTH_AVENUE },
  Michigan: { lon: -87.6243, north: 41.901 }, Fairbanks: { lon: -87.6199, ...DOWNTOWN },
  Sheridan: { lon: -87.6376, south: 41.93, north: 41.942 },
  Clark: {
    path: [
      [41.86, -87.6302], [41.9109, -87.6317], [41.9181, -87.6361], [41.9254, -87.6405],
      [41.9327, -87.6449], [41.94, -87.6508], [41.9473, -87.6566], [41.9546, -87.6623],
      [41.9619, -87.6662], [41.9692, -87.6675], [41.9837, -87.669], [41.9983, -87.6706],
      [42.0129, -87.6746], [42.02, -87.6762],
    ],
  },
  Broadway: {
    path: [
      [41.9327, -87.6449], [41.94, -87.6444], [41.9436, -87.6452], [41.9473, -87.6469],
      [41.9546, -87.6521], [41.9619, -87.6553], [41.9692, -87.6597], [41.9985, -87.6606],
    ],
  },
};

const getDriftedLat = (lat, lon) => lat + (lon - REFERENCE_POINT.lon) * LAT_DRIFT_PER_LON;

/** Returns where an east-west street listed at `lat` meets a north-south one listed at `lon`. */
export function getGridPoint({ lat, lon }) {
  const driftedLon = lon + (lat - REFERENCE_POINT.lat) * LON_DRIFT_PER_LAT;
  return { lat: getDriftedLat(lat, driftedLon), lon: driftedLon };
}

function getPathLon(path, lat) {
  const endIndex = path.findIndex(([pathLat], index) => index > 0 && pathLat >= lat);
  const [startLat, startLon] = path[endIndex - 1];
  const [endLat, endLon] = path[endIndex];
  return startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
}

/** Returns the { lat, lon } where the two streets meet, or null when they do not. */
function findIntersection(eastWestName, northSouthName) {
  const referenceLat = EAST_WEST_STREETS[eastWestName];
  const street = NORTH_SOUTH_STREETS[northSouthName];
  const { south = street.path?.[0][0] ?? -90, north = street.path?.at(-1)[0] ?? 90 } = street;
  if (referenceLat < south || referenceLat > north) return null;

  if (!street.path) return getGridPoint({ lat: referenceLat, lon: street.lon });
  const lon = getPathLon(street.path, referenceLat);
  return { lat: getDriftedLat(referenceLat, lon), lon };
}

function listAllIntersections(streetName) {
  const isEastWest = streetName in EAST_WEST_STREETS;
  const axis = isEastWest ? 'lon' : 'lat';
  return Object.keys(isEastWest ? NORTH_SOUTH_STREETS : EAST_WEST_STREETS)
    .flatMap((crossStreet) => {
      const point = isEastWest
        ? findIntersection(streetName, crossStreet)
        : findIntersection(crossStreet, streetName);
      return point ? [{ crossStreet, ...point }] : [];
    })
    .sort((first, second) => first[axis] - second[axis]);
}

/** Returns the compass direction and the intersections of travel along one street, in order. */
export function traceStreet({ street, from, to }) {
  const intersections = listAllIntersections(street);
  const [fromIndex, toIndex] = [from, to].map((name) => {
    const index = intersections.findIndex(({ crossStreet }) => crossStreet === name);
    if (index === -1) throw new RangeError(`street ${street} does not cross ${name}`);
    return index;
  });
  const [ascending, descending] =
    street in EAST_WEST_STREETS ? ['Eastbound', 'Westbound'] : ['Northbound', 'Southbound'];

  return fromIndex < toIndex
    ? { direction: ascending, intersections: intersections.slice(fromIndex, toIndex + 1) }
    : {
        direction: descending,
        intersections: intersections.slice(toIndex, fromIndex + 1).reverse(),
      };
}
