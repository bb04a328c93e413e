const STAR_VERTEX_COUNT = 12;

const starPoints = Array.from({ length: STAR_VERTEX_COUNT }, (_, index) => {
  const radius = index % 2 === 0 ? 25 : 10.5;
  const angle = (index * 2 * Math.PI) / STAR_VERTEX_COUNT;
  return `${(50 + radius * Math.sin(angle)).toFixed(2)},${(50 - radius * Math.cos(angle)).toFixed(2)}`;
}).join(' ');

/** The app icon on a 100 by 100 grid: a six-pointed star between two bars. */
export const LOGO = {
  backgroundColor: '#FFFFFF',
  barColor: '#41B6E6',
  barTops: [0, 82],
  barHeight: 18,
  starColor: '#E4002B',
  starPoints,
};
