import { createStop, createStopList } from '../../__tests__/support/testNetwork.js';
import { createStopCatalog } from '../stopCatalog.js';
import { findCloseStops, findTransfers } from '../transfers.js';

const ravenswood = createStop('metra:RAVENSWOOD', 'Ravenswood', 0, ['metra:UP-N']);
const damen = createStop('cta:40090', 'Damen', 420, ['cta:Brn']);
const stops = [
  ravenswood,
  damen,
  createStop('cta:1', 'At 50 m', -50, ['cta:77']),
  createStop('cta:2', 'At 390 m', -390, ['cta:22']),
  createStop('cta:3', 'At 410 m', -410, ['cta:Red']),
];
const catalog = createStopCatalog(createStopList({ stops }));

const findCloseNames = (stop) => findCloseStops(catalog, stop).map((match) => match.stop.name);

test('close stops are those within 400 m and the paired station beyond it', () => {
  expect(findCloseNames(ravenswood)).toEqual(['At 50 m', 'At 390 m', 'Damen']);
});

test('a pair also applies from the L station', () => {
  expect(findCloseNames(damen)).toEqual(['Ravenswood']);
});

test('transfers list the paired line before the adjacent bus', () => {
  expect(findTransfers(catalog, ravenswood).map(({ shortName }) => shortName)).toEqual([
    'Brn',
    '77',
  ]);
});
