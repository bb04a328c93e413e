import {
  createLookup,
  planDepartureRequests,
  resolveOccurrence,
} from '../../src/domain/alarms/alarmDepartures.js';
import { describeChange } from '../../src/domain/alarms/alarmNotifications.js';
import { listOccurrences, toDepartureTime } from '../../src/domain/alarms/alarmSchedule.js';
import { addCalendarDays } from '../../src/utils/chicagoTime.js';
import { getZipPath } from './support/realFeeds.js';
import { cleanUp, startTestServer } from './support/testServer.js';

const BNSF_ALARM = {
  stopId: 'metra:NAPERVILLE',
  routeId: 'metra:BNSF',
  headsign: 'Union Station',
  departureTime: '06:41',
};
const RED_LINE_ALARM = {
  stopId: 'cta:41320',
  routeId: 'cta:Red',
  headsign: '95th/Dan Ryan',
  departureTime: '08:00',
};

let api;
beforeAll(async () => {
  const env = {
    CTA_GTFS_SOURCE: getZipPath('cta/rail-2026-12'),
    METRA_GTFS_SOURCE: getZipPath('metra/schedule-2026-12'),
  };
  api = await startTestServer({ env });
});
afterAll(cleanUp);

/** Makes the request that the app makes three days before an alarm's `date`. */
async function fetchAlarmBoard(alarmFields, date) {
  api.setTime('12:00', addCalendarDays(date, -3));
  const now = api.clock.now();
  const alarm = { ...alarmFields, date, weekdays: [], leadMinutes: 10, enabled: true };
  const [occurrence] = listOccurrences([alarm], now);
  const [{ startTime }] = planDepartureRequests([occurrence], {}, now);
  const board = await api.getBoard(alarm.stopId, { startTime: new Date(startTime).toISOString() });
  return { occurrence, board };
}

async function resolveAlarm(alarmFields, date) {
  const { occurrence, board } = await fetchAlarmBoard(alarmFields, date);
  const departures = [...board.departures, ...board.nextDepartures];
  const lookup = createLookup(occurrence, departures, api.clock.now());
  const resolved = resolveOccurrence(occurrence, { [occurrence.key]: lookup });
  return {
    time: resolved.departure && toDepartureTime(resolved.departsAt),
    change: describeChange(resolved),
  };
}

test.each([
  [
    'a BNSF alarm finds its train on a weekday',
    BNSF_ALARM,
    '2026-12-18',
    { time: '06:41', change: null },
  ],
  [
    'a BNSF alarm moves to a later train on Christmas Day, and says so',
    BNSF_ALARM,
    '2026-12-25',
    { time: '07:16', change: 'The 6:41 isn’t on Friday’s timetable.' },
  ],
  [
    'a Red Line alarm takes a close train on Christmas Day',
    RED_LINE_ALARM,
    '2026-12-25',
    { time: '08:01', change: null },
  ],
])('%s', async (_name, alarm, date, expected) => {
  expect(await resolveAlarm(alarm, date)).toEqual(expected);
});

test('a Red Line alarm’s request for the day after the timetable’s end has no timetable', async () => {
  const { board } = await fetchAlarmBoard(RED_LINE_ALARM, '2027-03-01');

  expect(board.feedStatuses.cta.hasTimetable).toBe(false);
});
