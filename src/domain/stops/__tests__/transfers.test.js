import { createStop, createStopList } from '../../../__tests__/support/testNetwork.js';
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

describe('with a Brown Line station 100 m away', () => {
  function findTransferNames(stop, brownStationId) {
    const brownStation = createStop(brownStationId, 'Brown', 100, ['cta:Brn']);
    const pairCatalog = createStopCatalog(createStopList({ stops: [stop, brownStation] }));
    return findTransfers(pairCatalog, stop).map(({ shortName }) => shortName);
  }

  test('a station that is only close is no transfer', () => {
    const monroe = createStop('cta:41090', 'Monroe', 0, ['cta:Red']);

    expect(findTransferNames(monroe, 'cta:40680')).toEqual([]);
  });

  test('a paired station is a transfer', () => {
    const jackson = createStop('cta:40560', 'Jackson', 0, ['cta:Red']);

    expect(findTransferNames(jackson, 'cta:40850')).toEqual(['Brn']);
  });

  test('a bus stop transfers to any close station', () => {
    const busStop = createStop('cta:1', 'State & Monroe', 0, ['cta:22']);

    expect(findTransferNames(busStop, 'cta:40680')).toEqual(['Brn']);
  });
});
