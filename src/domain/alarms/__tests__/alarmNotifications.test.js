import { createAlarm } from '../../../__tests__/support/alarmRecords.js';
import { createDeparture, START_TIME } from '../../../__tests__/support/records.js';
import { createStopList, STOPS } from '../../../__tests__/support/testNetwork.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../config/constants.js';
import { createStopCatalog } from '../../stops/stopCatalog.js';
import {
  createLookup,
  mergeDepartures,
  planDepartureRequests,
  resolveOccurrence,
} from '../alarmDepartures.js';
import { planAlarmNotifications } from '../alarmNotifications.js';
import { listOccurrences } from '../alarmSchedule.js';

const catalog = createStopCatalog(createStopList());

/** The alarm's 8:40 is 28 minutes after START_TIME. */
const createScheduled = (inMinutes, fields) =>
  createDeparture({ inMinutes, realtime: false, ...fields });

function planNotifications(departures, { alarmFields, record, now = START_TIME } = {}) {
  const alarm = createAlarm({ weekdays: [], date: '2027-01-11', ...alarmFields });
  const [occurrence] = listOccurrences([alarm], START_TIME);
  const lookups = departures
    ? { [occurrence.key]: createLookup(occurrence, departures, START_TIME) }
    : {};
  const occurrences = [resolveOccurrence(occurrence, lookups)];
  const records = record ? { [record.id]: record } : {};
  return planAlarmNotifications({ occurrences, records, catalog }, now);
}

const planAlarm = (departures, alarmFields) => planNotifications(departures, { alarmFields })[0];

function planRenewal(alarm, now) {
  const occurrences = listOccurrences([alarm], now).map((item) => resolveOccurrence(item, {}));
  return planAlarmNotifications({ occurrences, records: {}, catalog }, now).at(-1);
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

  test('reports at the usual time that a day has no departure within three hours', () => {
    expect(planAlarm([createScheduled(28 + 181)])).toMatchObject({
      fireAt: toEpoch('11T08:30'),
      title: 'Red Line to 95th/Dan Ryan',
      body: 'The 8:40 isn’t on Monday’s timetable. Tap for other departures from Belmont.',
    });
  });

  test('moves to a holiday timetable’s later departure, and says so', () => {
    expect(planAlarm([createScheduled(28 + 50)])).toMatchObject({
      fireAt: toEpoch('11T09:20'),
      body: 'The 8:40 isn’t on Monday’s timetable. The next one leaves Belmont at 9:30 AM.',
    });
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
    expect(planRenewal(createAlarm(), START_TIME)).toMatchObject({
      title: 'Open Catch 312 to keep your alarms',
      fireAt: toEpoch('18T09:10'),
    });
  });

  test('sends the reminder when tomorrow’s is a weekly alarm’s only occurrence in the horizon', () => {
    expect(planRenewal(createAlarm({ weekdays: [1] }), toEpoch('10T09:00'))).toMatchObject({
      title: 'Open Catch 312 to keep your alarms',
      fireAt: toEpoch('11T09:10'),
    });
  });
});

describe('the notice of a skipped departure', () => {
  const cancelledTrain = createScheduled(28, { cancelled: true });

  /** Returns the notice at 8:33, after the alarm fired as planned for firedDepartures. */
  function planNoticeAfterFiring(firedDepartures, departures) {
    const record = planAlarm(firedDepartures);
    return planNotifications(departures, { record, now: toEpoch('11T08:33') })[1];
  }

  test('comes at once when the announced departure is cancelled', () => {
    expect(
      planNoticeAfterFiring([createScheduled(28)], [cancelledTrain, createScheduled(38)]),
    ).toMatchObject({
      fireAt: toEpoch('11T08:33'),
      body: 'The 8:40 is cancelled. The next one leaves Belmont at 8:50 AM.',
    });
  });

  test.each([
    ['with a next departure', [cancelledTrain, createScheduled(30)]],
    ['with no next departure', [cancelledTrain]],
  ])('does not repeat a cancellation that the alarm reported %s', (_name, departures) => {
    expect(planNoticeAfterFiring(departures, departures)).toBeUndefined();
  });

  test('comes at the usual time when the next departure is an hour later', () => {
    expect(planNotifications([cancelledTrain, createScheduled(88)])).toMatchObject([
      { fireAt: toEpoch('11T09:30') },
      {
        fireAt: toEpoch('11T08:30'),
        body: 'The 8:40 is cancelled. The next one leaves Belmont at 9:40 AM.',
      },
    ]);
  });

  test('is left to the alarm when the next departure is close', () => {
    expect(planNotifications([cancelledTrain, createScheduled(38)])).toHaveLength(1);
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
  function planWithLookup(now, departures = [createScheduled(28 + 24 * 60)]) {
    const [occurrence] = listOccurrences([createAlarm({ weekdays: [2] })], now);
    const lookups = {
      [occurrence.key]: createLookup(occurrence, departures, START_TIME),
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
      { startTime: toEpoch('12T08:30'), newLookups: [{}] },
    ]);
  });

  test('keeps requesting an untracked departure, whose vehicle can still appear', () => {
    const departures = [
      createScheduled(28 + 24 * 60, { untracked: true }),
      createScheduled(148 + 24 * 60),
    ];

    expect(planWithLookup(START_TIME + DAY_MS, departures)).toMatchObject([
      { startTime: toEpoch('12T08:30') },
    ]);
  });

  test('requests predictions in the hour before the alarm, from early enough for an early vehicle', () => {
    expect(planWithLookup(START_TIME + DAY_MS - 30 * MINUTE_MS)).toMatchObject([
      { startTime: toEpoch('12T08:30'), newLookups: [] },
    ]);
  });
});
