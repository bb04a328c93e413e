import { createDeparture, START_TIME } from '../../../__tests__/support/records.js';
import { getRecentDepartures } from '../recentDepartures.js';

test('recent departures are those that have left and were not cancelled, latest first', () => {
  const [earlier, cancelled, later, upcoming] = [-9, -5, -1, 2].map((inMinutes) =>
    createDeparture({ inMinutes, cancelled: inMinutes === -5 }),
  );

  expect(getRecentDepartures([earlier, cancelled, later, upcoming], START_TIME)).toEqual([
    later,
    earlier,
  ]);
});

test('a frequent route does not displace the only departure of another', () => {
  const brownLine = createDeparture({ inMinutes: -14, routeId: 'cta:Brn' });
  const redLine = [-7, -6, -5, -4, -3, -2, -1].map((inMinutes) => createDeparture({ inMinutes }));

  expect(getRecentDepartures([brownLine, ...redLine], START_TIME)).toEqual([
    ...redLine.slice(2).reverse(),
    brownLine,
  ]);
});
