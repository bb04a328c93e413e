// Approximate outlines, as [lat, lon]. The lake is drawn over the parks that reach into it.

const toRectangle = (south, west, north, east) => [
  [south, west],
  [north, west],
  [north, east],
  [south, east],
];

// prettier-ignore
export const PARKS = {
  'Lincoln Park': [
    [41.9113, -87.6313], [41.918, -87.6355], [41.9255, -87.6385], [41.9325, -87.639],
    [41.933, -87.6368], [41.94, -87.6385], [41.948, -87.6425], [41.955, -87.6455],
    [41.962, -87.647], [41.969, -87.6498], [41.977, -87.6518], [41.987, -87.654],
    [41.987, -87.615], [41.9113, -87.615],
  ],
  'Grant Park': toRectangle(41.8675, -87.6238, 41.8842, -87.608),
  'Burnham Park': [
    [41.8675, -87.62], [41.856, -87.6175], [41.845, -87.613], [41.831, -87.607],
    [41.817, -87.598], [41.803, -87.5855], [41.7935, -87.583], [41.7935, -87.57], [41.8675, -87.6],
  ],
  'Jackson Park': toRectangle(41.7735, -87.5862, 41.7935, -87.56),
  'Midway Plaisance': toRectangle(41.786, -87.606, 41.7878, -87.5862),
  'Washington Park': toRectangle(41.7858, -87.6152, 41.8018, -87.6065),
  'Humboldt Park': toRectangle(41.8995, -87.7063, 41.9099, -87.6973),
  'Garfield Park': toRectangle(41.8775, -87.7205, 41.8878, -87.714),
  'Douglass Park': toRectangle(41.8555, -87.7028, 41.8662, -87.696),
  'Columbus Park': toRectangle(41.8715, -87.7742, 41.8772, -87.765),
  'Marquette Park': toRectangle(41.7645, -87.7122, 41.7714, -87.6935),
  'McKinley Park': toRectangle(41.8233, -87.6843, 41.827, -87.6755),
  'Sherman Park': toRectangle(41.7944, -87.6595, 41.7995, -87.6548),
  'Union Park': toRectangle(41.8832, -87.6665, 41.8852, -87.6632),
  'Oz Park': toRectangle(41.9195, -87.6473, 41.9217, -87.6443),
  'Horner Park': toRectangle(41.9543, -87.6983, 41.961, -87.6948),
  'Welles Park': toRectangle(41.9617, -87.6886, 41.9633, -87.6848),
  'Warren Park': toRectangle(42.0015, -87.69, 42.005, -87.6812),
  'Portage Park': toRectangle(41.9535, -87.7668, 41.9567, -87.7625),
  'Calumet Park': toRectangle(41.709, -87.5335, 41.7225, -87.52),
  'Graceland Cemetery': toRectangle(41.9547, -87.6648, 41.9615, -87.6582),
  'Rosehill Cemetery': toRectangle(41.9808, -87.689, 41.9905, -87.6752),
  'Oak Woods Cemetery': toRectangle(41.766, -87.6055, 41.773, -87.5955),
  'Caldwell Woods': [[41.975, -87.735], [41.984, -87.738], [42.003, -87.772], [42.012, -87.79], [42.0, -87.788], [41.985, -87.76]],
  'Des Plaines River woods': [[41.89, -87.837], [41.94, -87.856], [42.03, -87.878], [42.03, -87.858], [41.95, -87.836], [41.89, -87.824]],
  'Palos Preserves': [[41.66, -87.93], [41.71, -87.92], [41.74, -87.86], [41.715, -87.83], [41.66, -87.835]],
  'Busse Woods': toRectangle(42.005, -88.025, 42.055, -87.98),
  'Skokie Lagoons': [[42.1, -87.765], [42.15, -87.795], [42.152, -87.78], [42.1, -87.75]],
  'Morton Arboretum': toRectangle(41.808, -88.09, 41.83, -88.04),
};
