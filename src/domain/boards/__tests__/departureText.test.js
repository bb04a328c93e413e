import {
  createDeparture,
  getTimeAfterStart,
  START_TIME,
} from '../../../__tests__/support/records.js';
import { buildTestBoard, createTrain } from '../../../__tests__/support/stopBoards.js';
import { STOPS, TEST_ROUTES } from '../../../__tests__/support/testNetwork.js';
import { DAY_MS, MINUTE_MS } from '../../../config/constants.js';
import { formatUpdateTime, getRowNotes, getSpokenTime } from '../departureText.js';

function getNoteTexts(departure, { isTransfer, ...options } = {}) {
  const board = buildTestBoard([departure], options);
  return getRowNotes(board.rows[0], { ...board, isTransfer }).map(({ text }) => text);
}

describe('row notes', () => {
  test.each([
    [{ inMinutes: 8.5 }, ['Leave in 4 min']],
    [{ inMinutes: 5 }, ['Leave now']],
    [{ inMinutes: 5.5 }, ['Leave now']],
    [{ inMinutes: 3 }, []],
    [{ inMinutes: 8, realtime: false }, ['Leave in 4 min', 'Scheduled']],
    [{ inMinutes: 8, realtime: false, untracked: true }, ['Not tracked, may not come']],
    [{ inMinutes: 8, cancelled: true }, []],
  ])('%j after a 4-minute walk gives %j', (fields, expectedTexts) => {
    expect(getNoteTexts(createDeparture(fields))).toEqual(expectedTexts);
  });

  test('the L shows no delay', () => {
    expect(
      getNoteTexts(createDeparture({ inMinutes: 2, predictedAt: getTimeAfterStart(8) })),
    ).toEqual(['Leave in 4 min']);
  });

  test('a Metra train has its number, its stopping pattern and its delay', () => {
    const train = createTrain({ inMinutes: 20, predictedAt: getTimeAfterStart(26), express: true });

    expect(getNoteTexts(train, { stop: STOPS.ravenswood })).toEqual([
      'Train 313',
      'Express',
      '6 min late',
    ]);
  });

  test('a stale row says when its times were current', () => {
    expect(getNoteTexts(createDeparture(), { now: START_TIME + 3 * MINUTE_MS })).toEqual([
      'As of 8:12',
    ]);
  });

  test('a connection gives the time to spare', () => {
    expect(
      getNoteTexts(createDeparture({ inMinutes: 12 }), {
        isTransfer: true,
        readyAt: START_TIME + 5 * MINUTE_MS,
      }),
    ).toEqual(['3 min to spare']);
  });
});

test.each([
  [{ inMinutes: 5 }, 'Red Line to Howard, 5 minutes, live, tight'],
  [{ inMinutes: 1 }, 'Red Line to Howard, 1 minute, live, too late'],
  [{ inMinutes: 0.5 }, 'Red Line to Howard, now, live, too late'],
  [{ inMinutes: 9, realtime: false }, 'Red Line to Howard, 9 minutes, scheduled, comfortable'],
  [{ inMinutes: 9, cancelled: true }, 'Red Line to Howard, 9 minutes, cancelled'],
  [{ inMinutes: 60 }, 'Red Line to Howard, 9:12 AM, live, comfortable'],
])('%j is spoken as "%s"', (fields, expectedText) => {
  const [time] = buildTestBoard([createDeparture({ headsign: 'Howard', ...fields })]).rows[0].times;

  expect(getSpokenTime(time, TEST_ROUTES[0])).toBe(expectedText);
});

test('an update from an earlier day has its date', () => {
  expect(formatUpdateTime(START_TIME, START_TIME + DAY_MS)).toBe('Jan 11, 8:12 AM');
});
