import { createAlarm } from '../../__tests__/support/alarmRecords.js';
import { createDeparture, START_TIME } from '../../__tests__/support/records.js';
import { createStopList, STOPS } from '../../__tests__/support/testNetwork.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../config/constants.js';
import {
  createLookup,
  mergeDepartures,
  planDepartureRequests,
  resolveOccurrence,
} from '../alarmDepartures.js';
import { planAlarmNotifications } from '../alarmNotifications.js';
import { listOccurrences } from '../alarmSchedule.js';
import { createStopCatalog } from '../stopCatalog.js';

const catalog = createStopCatalog(createStopList());

/** The alarm's 8:40 is 28 minutes after START_TIME. */
const createScheduled = (inMinutes, fields) =>
  createDeparture({ inMinutes, realtime: false, ...fields });

function planAlarm(departures, alarmFields) {
  const alarm = createAlarm({ weekdays: [], date: '2027-01-11', ...alarmFields });
  const [occurrence] = listOccurrences([alarm], START_TIME);
  const lookups = departures
    ? { [occurrence.key]: createLookup(occurrence, departures, START_TIME) }
    : {};
  return planAlarmNotifications([resolveOccurrence(occurrence, lookups)], catalog, START_TIME)[0];
}

const toEpoch = (chicagoTime) => Date.parse(`2027-01-${chicagoTime}:00-06:00`);

describe('planAlarmNotifications', () => {
  test('uses the first departure scheduled at or after departureTime', () => {
    expect(
      planAlarm([createScheduled(27), createScheduled(31), createScheduled(40)]),
    ).toMatchObject({
      fireAt: toEpoch('11T08:33'),
      title: 'Red Line to 95th/Dan Ryan in 10 min',
      body: 'Scheduled to leave Belmont at 8:43 AM.',
      url: 'catch312://stop/cta%3A41320',
    });
  });

  test('ignores other routes and headsigns', () => {
    const departures = [
      createScheduled(28, { headsign: 'Howard' }),
      createScheduled(29, { routeId: 'cta:Brn' }),
      createScheduled(38),
    ];

    expect(planAlarm(departures).fireAt).toBe(toEpoch('11T08:40'));
  });

  test('gives the age of a prediction that will be old when the alarm fires', () => {
    const departure = createDeparture({ inMinutes: 28, predictedAt: '2027-01-11T14:44:00.000Z' });

    expect(planAlarm([departure]).body).toBe('Expected at Belmont at 8:44 AM, as of 8:12.');
  });

  test.each([
    ['cancelled', 'The 8:40 is cancelled. The next one leaves Belmont at 8:50 AM.'],
    [
      'untracked',
      'The 8:40 isn’t tracked and may not come. The next one leaves Belmont at 8:50 AM.',
    ],
  ])('moves past a departure that is %s, and says so', (flag, body) => {
    expect(planAlarm([createScheduled(28, { [flag]: true }), createScheduled(38)])).toMatchObject({
      fireAt: toEpoch('11T08:40'),
      body,
    });
  });

  test('reports a cancellation at the usual time when no departure follows', () => {
    expect(planAlarm([createScheduled(28, { cancelled: true })])).toMatchObject({
      fireAt: toEpoch('11T08:30'),
      body: 'The 8:40 is cancelled. Tap for other departures from Belmont.',
    });
  });

  test('plans nothing on a day with no departure within three hours', () => {
    expect(planAlarm([createScheduled(28 + 181)])).toBeUndefined();
  });

  test('keeps the usual time when the timetable could not be read', () => {
    expect(planAlarm(null)).toMatchObject({
      fireAt: toEpoch('11T08:30'),
      body: expect.stringMatching(/^Usually leaves/),
    });
  });

  test('fires the evening before for a departure just after midnight', () => {
    const departure = createScheduled(0, { scheduledAt: '2027-01-12T06:05:00.000Z' });

    expect(planAlarm([departure], { departureTime: '00:05', date: '2027-01-12' }).fireAt).toBe(
      toEpoch('11T23:55'),
    );
  });

  test('follows the first departure across midnight', () => {
    const departure = createScheduled(0, { scheduledAt: '2027-01-12T06:20:00.000Z' });

    expect(planAlarm([departure], { departureTime: '23:55' }).fireAt).toBe(toEpoch('12T00:10'));
  });

  test('ends a repeating alarm’s week with a reminder to open the app', () => {
    const occurrences = listOccurrences([createAlarm()], START_TIME).map((item) =>
      resolveOccurrence(item, {}),
    );

    expect(planAlarmNotifications(occurrences, catalog, START_TIME).at(-1)).toMatchObject({
      title: 'Open Catch 312 to keep your alarms',
      fireAt: toEpoch('18T09:10'),
    });
  });
});

describe('mergeDepartures', () => {
  test('keeps the meant departure when a response holds only later ones', () => {
    const [occurrence] = listOccurrences([createAlarm()], START_TIME);
    const lookup = createLookup(occurrence, [createScheduled(28)], START_TIME);

    const { candidates } = mergeDepartures(lookup, [createScheduled(48)], START_TIME);

    expect(candidates[0].scheduledTime).toBe(toEpoch('11T08:40'));
  });
});

describe('planDepartureRequests', () => {
  /** Plans at `now` for a Tuesday alarm whose timetable was read at START_TIME. */
  function planWithLookup(now) {
    const [occurrence] = listOccurrences([createAlarm({ weekdays: [2] })], now);
    const lookups = {
      [occurrence.key]: createLookup(occurrence, [createScheduled(28 + 24 * 60)], START_TIME),
    };
    return planDepartureRequests([resolveOccurrence(occurrence, lookups)], lookups, now);
  }

  test('alarms with the same departureTime share each day’s request', () => {
    const alarms = [createAlarm(), createAlarm({ id: 'alarm-2', stopId: STOPS.fullerton.id })];
    const occurrences = listOccurrences(alarms, START_TIME).map((item) =>
      resolveOccurrence(item, {}),
    );

    const requests = planDepartureRequests(occurrences, {}, START_TIME);

    expect(requests.map(({ stopIds }) => stopIds.length)).toEqual([2, 2, 2, 2, 2, 2]);
  });

  test('requests nothing while a fresh timetable’s departure is far off', () => {
    expect(planWithLookup(START_TIME + HOUR_MS)).toEqual([]);
  });

  test('reads a timetable again when it is half a day old', () => {
    expect(planWithLookup(START_TIME + 13 * HOUR_MS)).toMatchObject([
      { startTime: toEpoch('12T08:40'), newLookups: [{}] },
    ]);
  });

  test('requests predictions in the hour before the alarm, from early enough for an early vehicle', () => {
    expect(planWithLookup(START_TIME + DAY_MS - 30 * MINUTE_MS)).toMatchObject([
      { startTime: toEpoch('12T08:30'), newLookups: [] },
    ]);
  });
});
