import { toIso } from './support/fixtures.js';
import { createPosition, createTripUpdate } from './support/realtimeMessages.js';
import { cleanUp, FEED_PATHS, startTestServer, startWithFeeds } from './support/testServer.js';

afterEach(cleanUp);

// The train leaves Aurora at 12:00, 35th St. at 12:40, and reaches Union Station at 12:50.
const TRAIN = { tripId: 'BNSF_BN1200_V4_A', routeId: 'BNSF', startDate: '20270112' };
const TRIP_ID = 'metra:20270112:BNSF:1200';

test.each(['BNSF_BN1200_V4_A', 'BNSF_BN1200_V1_B', 'BNSF_1200_8_2009_5682524'])(
  'the live id %s joins train 1200',
  async (tripId) => {
    const api = await startWithFeeds('12:05', {
      metraTrips: [createTripUpdate({ ...TRAIN, tripId }, [['NAPERVILLE', '12:14']])],
    });

    expect(await api.getDepartures('metra:NAPERVILLE')).toMatchObject([
      { tripId: TRIP_ID, predictedAt: toIso('12:14') },
    ]);
  },
);

test('an extra train is shown with its train number', async () => {
  const extraTrain = { ...TRAIN, tripId: 'BNSF_BNBX02_V1_B' };
  const api = await startWithFeeds('15:00', {
    metraTrips: [
      createTripUpdate(extraTrain, [
        ['LISLE', '15:10'],
        ['CUS', '15:40'],
      ]),
    ],
  });

  expect(await api.getDepartures('metra:LISLE')).toMatchObject([
    { trainNumber: 'BX02', headsign: 'Union Station' },
  ]);
});

test('a train whose stops are NO_DATA runs on the timetable', async () => {
  const api = await startWithFeeds('11:50', {
    metraTrips: [
      createTripUpdate(TRAIN, [
        ['AURORA', 'NO_DATA'],
        ['NAPERVILLE', 'NO_DATA'],
      ]),
    ],
  });

  expect(await api.getDepartures('metra:AURORA,metra:LISLE')).toMatchObject([
    { realtime: false },
    { realtime: false },
  ]);
});

test('a train that the feed lacks is never untracked', async () => {
  const api = await startWithFeeds('12:15', { metraTrips: [] });

  expect(await api.getDepartures('metra:BERWYN')).toMatchObject([{ untracked: false }]);
});

test('a position can cancel a train', async () => {
  const api = await startWithFeeds('11:50', {
    metraPositions: [createPosition({ ...TRAIN, scheduleRelationship: 'CANCELED' }, '8532')],
  });

  expect(await api.getDepartures('metra:AURORA')).toMatchObject([{ cancelled: true }]);
});

test.each([
  [
    'over 5 minutes later than the previous stop is corrected',
    [
      ['35TH', '12:42'],
      ['CUS', '13:45'],
    ],
    '12:52',
  ],
  [
    '5 minutes later than the previous stop is kept',
    [
      ['35TH', '12:42'],
      ['CUS', '12:57'],
    ],
    '12:57',
  ],
  ['is kept once it is the next stop', [['CUS', '13:45']], '13:45'],
])("the last stop's prediction %s", async (_name, stops, expectedTime) => {
  const api = await startWithFeeds('12:41', { metraTrips: [createTripUpdate(TRAIN, stops)] });

  expect((await api.getTrip(TRIP_ID)).stopTimes.at(-1).predictedAt).toBe(toIso(expectedTime));
});

test('requests carry the token, Accept and User-Agent', async () => {
  const api = await startTestServer();

  expect(api.upstream.getRequests(FEED_PATHS.metraTrips)[0].headers).toMatchObject({
    authorization: 'Bearer metra-test-token',
    accept: '*/*',
    'user-agent': expect.stringContaining('Catch312'),
  });
});

test('without a token, Metra is not polled', async () => {
  const api = await startTestServer({ env: { METRA_API_TOKEN: '' } });

  expect(api.upstream.getRequests(FEED_PATHS.metraTrips)).toEqual([]);
});
