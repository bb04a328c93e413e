import { HOUR_MS } from '../../timetable/serviceDates.js';
import { getFailure } from './support/replica.js';
import { setUpCluster } from './support/setUpCluster.js';

const context = setUpCluster();

const getStoredCounts = () =>
  context.database.query(
    'SELECT day::text, event_name, event_count::integer FROM telemetry_counts ORDER BY 1, 2',
  );

test('batches add up to one count a day and event', async () => {
  await Promise.all([
    context.replica.postTelemetry({ counts: { app_opened: 2, trip_started: 1 } }),
    context.startReplica().postTelemetry({ counts: { trip_started: 4, app_opened: 1 } }),
  ]);

  expect(await getStoredCounts()).toEqual([
    { day: '2027-01-11', event_name: 'app_opened', event_count: 3 },
    { day: '2027-01-11', event_name: 'trip_started', event_count: 5 },
  ]);
});

test('the day is the date in Chicago', async () => {
  context.clock.advance(15 * HOUR_MS);

  await context.replica.postTelemetry({ counts: { app_opened: 1 } });

  expect(await getStoredCounts()).toMatchObject([{ day: '2027-01-11' }]);
});

test.each([
  ['an event name that is not allowed', { counts: { 'stop_cta:40380': 1 } }],
  ['a field beside the counts', { counts: { app_opened: 1 }, lat: 41.88 }],
  ['a count that is not a whole number', { counts: { app_opened: 41.88 } }],
  ['a count above the maximum', { counts: { app_opened: 1001 } }],
])('a batch with %s is refused', async (_name, body) => {
  const response = await context.replica.postTelemetry(body);

  expect(getFailure(response)).toEqual({ status: 400, code: 'invalid_request' });
});

test('an oversized batch is refused', async () => {
  const response = await context.replica.postTelemetry({ counts: { ['x'.repeat(3000)]: 1 } });

  expect(getFailure(response)).toEqual({ status: 413, code: 'body_too_large' });
});
