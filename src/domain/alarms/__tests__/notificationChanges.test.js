import { getNotificationChanges } from '../notificationChanges.js';

const NOW = 1_000_000;
const NO_CHANGES = { toPresent: [], toSchedule: [], toCancel: [], toConfirm: [] };

const createNotification = (fields) => ({
  id: 'a',
  title: 'Title',
  body: 'Body',
  fireAt: NOW + 60_000,
  expiresAt: NOW + 600_000,
  ...fields,
});

/** Returns the names of the non-empty lists of changes. */
function listChanges({ planned, record, isPending = false, rescheduleAll }) {
  const changes = getNotificationChanges({
    planned: planned ? [createNotification(planned)] : [],
    records: record ? { a: createNotification(record) } : {},
    pendingIds: isPending ? ['a'] : [],
    now: NOW,
    rescheduleAll,
  });
  return Object.keys(NO_CHANGES).filter((name) => changes[name].length > 0);
}

const PAST = { fireAt: NOW - 30_000 };
const DELIVERED = { ...PAST, isDelivered: true };

test.each([
  ['a new notification is scheduled', { planned: {} }, ['toSchedule']],
  ['a new one that is due is presented', { planned: PAST }, ['toPresent']],
  ['an unchanged one is left alone', { planned: {}, record: {}, isPending: true }, []],
  [
    'an unchanged one is sent again with rescheduleAll',
    { planned: {}, record: {}, isPending: true, rescheduleAll: true },
    ['toSchedule'],
  ],
  [
    'a moved one is scheduled again',
    { planned: { fireAt: NOW + 90_000 }, record: {}, isPending: true },
    ['toSchedule'],
  ],
  [
    'one that moves into the past is presented',
    { planned: PAST, record: {}, isPending: true },
    ['toPresent'],
  ],
  ['one that the system lost is scheduled again', { planned: {}, record: {} }, ['toSchedule']],
  [
    'one that the system delivered is confirmed, even if its plan moved later',
    { planned: {}, record: PAST },
    ['toConfirm'],
  ],
  [
    'one that the system is late with is presented',
    { planned: PAST, record: PAST, isPending: true },
    ['toPresent'],
  ],
  [
    'one that is firing now is not replaced',
    { planned: PAST, record: { fireAt: NOW + 500 }, isPending: true },
    [],
  ],
  [
    'a delivered one is not sent again',
    { planned: {}, record: DELIVERED, rescheduleAll: true },
    [],
  ],
  [
    'a pending one that is no longer planned is cancelled',
    { record: {}, isPending: true },
    ['toCancel'],
  ],
  ['a delivered one’s record outlives its plan', { record: DELIVERED }, []],
  [
    'a delivered one’s record ends at expiresAt',
    { record: { ...DELIVERED, expiresAt: NOW } },
    ['toCancel'],
  ],
  [
    'an expired record stays while it is still planned',
    { planned: PAST, record: { ...DELIVERED, expiresAt: NOW } },
    [],
  ],
])('%s', (_name, input, expectedChanges) => {
  expect(listChanges(input)).toEqual(expectedChanges);
});
