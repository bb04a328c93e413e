import { createOfflineSchedule } from '../../../__tests__/support/offlineSchedule.js';
import { STOPS } from '../../../__tests__/support/testNetwork.js';
import { getScheduledEntry } from '../offlineSchedule.js';

const getEntry = (time, stopId = STOPS.belmont.id) =>
  getScheduledEntry(createOfflineSchedule(), stopId, Date.parse(time));
const getTimes = (departures) => departures.map(({ scheduledAt }) => scheduledAt);

test('the next 60 minutes are scheduled departures', () => {
  expect(getEntry('2027-01-11T08:25:00-06:00').departures).toMatchObject([
    {
      headsign: 'Howard',
      scheduledAt: '2027-01-11T14:30:00.000Z',
      predictedAt: null,
      realtime: false,
    },
  ]);
});

test('a time past 24:00 belongs to the previous service date', () => {
  expect(getTimes(getEntry('2027-01-12T00:10:00-06:00').departures)).toEqual([
    '2027-01-12T06:30:00.000Z',
  ]);
});

test('an empty window has the next departure', () => {
  expect(getTimes(getEntry('2027-01-12T02:00:00-06:00').nextDepartures)).toEqual([
    '2027-01-12T14:20:00.000Z',
  ]);
});

test('an expired schedule gives no times', () => {
  expect(getEntry('2027-01-13T00:10:00-06:00')).toMatchObject({
    status: 'scheduleExpired',
    departures: [],
    nextDepartures: [],
  });
});

test('a stop that the schedule does not have gives no entry', () => {
  expect(getEntry('2027-01-11T08:25:00-06:00', STOPS.clarkBus.id)).toBeUndefined();
});
