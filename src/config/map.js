/** [west, south, east, north] around every Metra station. The map's center stays inside. */
export const MAP_BOUNDS = [-88.8, 41.3, -87.3, 42.7];

export const MIN_ZOOM = 7;
export const MAX_ZOOM = 17.5;

export const MAP_FONTS = { regular: 'outfit-regular', semibold: 'outfit-semibold' };

/** Latin-1 and General Punctuation. src/services/bundledData.js lists one asset for each. */
export const GLYPH_RANGES = [
  [0, 255],
  [8192, 8447],
];

/** State and Madison, where the street grid starts. */
export const DOWNTOWN = { lat: 41.882, lon: -87.6278 };

/** Which modes' lines a map draws. */
export const ALL_MODES = { rail: true, commuter: true, bus: true };
export const RAIL_MODES = { ...ALL_MODES, bus: false };

/** The first view of a map with nothing else to show: the Loop and the neighborhoods around it. */
export const CITY_VIEW = { lat: 41.893, lon: -87.645, zoom: 11.7 };

/** A few blocks, with street names and bus stops. */
export const STREET_ZOOM = 14.2;
