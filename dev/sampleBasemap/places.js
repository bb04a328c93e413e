/** Each place is [lat, lon, first zoom]; positions are approximate. */
// prettier-ignore
export const TOWNS = {
  Chicago: [41.8756, -87.6244, 3], Milwaukee: [43.039, -87.906, 5], Kenosha: [42.585, -87.821, 7],
  Racine: [42.726, -87.783, 7], Waukegan: [42.364, -87.845, 7], Evanston: [42.045, -87.688, 7],
  Aurora: [41.757, -88.315, 7], Naperville: [41.773, -88.148, 7], Joliet: [41.526, -88.084, 7],
  Elgin: [42.037, -88.281, 7], Gary: [41.602, -87.337, 7], Hammond: [41.583, -87.5, 8],
  Schaumburg: [42.033, -88.083, 8], 'Crystal Lake': [42.241, -88.316, 8], Skokie: [42.033, -87.733, 9],
  'Oak Park': [41.888, -87.789, 9], Cicero: [41.846, -87.754, 9], 'Oak Lawn': [41.711, -87.758, 9],
  'Des Plaines': [42.042, -87.887, 9], Elmhurst: [41.899, -87.94, 9], Wheaton: [41.865, -88.107, 9],
  'Orland Park': [41.63, -87.854, 9], 'Highland Park': [42.182, -87.8, 9], Glenview: [42.07, -87.788, 9],
};

// prettier-ignore
export const NEIGHBORHOODS = {
  'Rogers Park': [42.009, -87.676], Edgewater: [41.987, -87.666], Uptown: [41.966, -87.663],
  'Lincoln Square': [41.972, -87.688], 'Albany Park': [41.97, -87.722], 'Lake View': [41.944, -87.662],
  'Jefferson Park': [41.977, -87.772], 'Portage Park': [41.951, -87.765], Avondale: [41.942, -87.703],
  'Logan Square': [41.924, -87.712], 'Lincoln Park': [41.922, -87.644], 'Wicker Park': [41.907, -87.683],
  'Humboldt Park': [41.901, -87.719], Austin: [41.895, -87.763], 'River North': [41.8935, -87.634],
  'West Loop': [41.8815, -87.655], 'South Loop': [41.862, -87.625], Pilsen: [41.856, -87.66],
  'Little Village': [41.845, -87.712], Bridgeport: [41.836, -87.648], Bronzeville: [41.822, -87.615],
  'Hyde Park': [41.796, -87.595], Englewood: [41.773, -87.648], 'South Shore': [41.761, -87.575],
  Chatham: [41.741, -87.612], Beverly: [41.717, -87.676],
};
