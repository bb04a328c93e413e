import { createDeparture, getEpochAfterStart } from '../../../__tests__/support/records.js';
import { buildTestBoard, createTrain } from '../../../__tests__/support/stopBoards.js';
import { STOPS } from '../../../__tests__/support/testNetwork.js';

const createDepartures = (minutesList, fields) =>
  minutesList.map((inMinutes) => createDeparture({ inMinutes, ...fields }));
const getRowMinutes = (board) => board.rows.map((row) => row.times.map((time) => time.minutes));
const getHeadsigns = (board) => board.rows.map((row) => row.headsign);

describe('bus and L rows', () => {
  const THREE_ROWS = [
    createDeparture({ inMinutes: 5, routeId: 'cta:Brn', headsign: 'Loop' }),
    createDeparture({ inMinutes: 6, headsign: 'Howard' }),
    createDeparture({ inMinutes: 7, headsign: '95th/Dan Ryan' }),
  ];

  test('a row has at most three times', () => {
    expect(getRowMinutes(buildTestBoard(createDepartures([5, 10, 15, 20])))).toEqual([[5, 10, 15]]);
  });

  test('a row keeps every time for Stop Detail', () => {
    expect(buildTestBoard(createDepartures([1, 2, 5, 10, 15])).rows[0].allTimes).toHaveLength(5);
  });

  test('at most one time is too late', () => {
    expect(getRowMinutes(buildTestBoard(createDepartures([1, 2, 3, 8, 12])))).toEqual([[3, 8, 12]]);
  });

  test('a row with nothing catchable shows the next three', () => {
    expect(getRowMinutes(buildTestBoard(createDepartures([0, 1, 2, 3])))).toEqual([[0, 1, 2]]);
  });

  test('cancelled times do not hide the first catchable one', () => {
    const departures = [
      ...createDepartures([5, 10, 15], { cancelled: true }),
      createDeparture({ inMinutes: 20 }),
    ];

    expect(getRowMinutes(buildTestBoard(departures))).toEqual([[5, 10, 20]]);
  });

  test.each(['cancelled', 'untracked'])('a departure that is %s does not lead its row', (flag) => {
    const board = buildTestBoard([
      createDeparture({ inMinutes: 5, [flag]: true }),
      createDeparture({ inMinutes: 9 }),
    ]);

    expect(board.rows[0].leadTime.minutes).toBe(9);
  });

  test('a departure that has left is dropped', () => {
    expect(
      getRowMinutes(buildTestBoard(createDepartures([1, 9]), { now: getEpochAfterStart(1.5) })),
    ).toEqual([[7]]);
  });

  test('rows follow the stop’s route order, then the headsign', () => {
    expect(getHeadsigns(buildTestBoard(THREE_ROWS))).toEqual(['95th/Dan Ryan', 'Howard', 'Loop']);
  });

  test('the earliest sort orders rows by their first visible time', () => {
    expect(getHeadsigns(buildTestBoard(THREE_ROWS, { sort: 'earliest' }))).toEqual([
      'Loop',
      'Howard',
      '95th/Dan Ryan',
    ]);
  });

  test('a favorite route comes first', () => {
    expect(getHeadsigns(buildTestBoard(THREE_ROWS, { favoriteRouteIds: ['cta:Brn'] }))[0]).toBe(
      'Loop',
    );
  });

  test('routeIds limits the rows', () => {
    expect(getHeadsigns(buildTestBoard(THREE_ROWS, { routeIds: ['cta:Brn'] }))).toEqual(['Loop']);
  });

  test('excludedTripId removes that trip', () => {
    const departures = createDepartures([5, 10]);

    expect(
      getRowMinutes(buildTestBoard(departures, { excludedTripId: departures[0].tripId })),
    ).toEqual([[10]]);
  });

  test('catchableOnly removes too-late and cancelled times', () => {
    const departures = [
      ...createDepartures([2, 9]),
      createDeparture({ inMinutes: 6, cancelled: true }),
    ];

    expect(getRowMinutes(buildTestBoard(departures, { catchableOnly: true }))).toEqual([[9]]);
  });

  test('a route that runs only after the window has no row', () => {
    const nextDepartures = [
      createDeparture({ inMinutes: 300, routeId: 'cta:Brn', headsign: 'Loop' }),
    ];

    expect(getHeadsigns(buildTestBoard(createDepartures([5]), { nextDepartures }))).toEqual([
      '95th/Dan Ryan',
    ]);
  });
});

describe('Metra rows', () => {
  const buildTrainBoard = (trains, nextTrains = []) =>
    buildTestBoard(trains.map(createTrain), {
      stop: STOPS.ravenswood,
      nextDepartures: nextTrains.map(createTrain),
    });

  test('each train has its own row, in time order', () => {
    const board = buildTrainBoard([
      { inMinutes: 10 },
      { inMinutes: 15, headsign: 'Ogilvie' },
      { inMinutes: 20 },
    ]);

    expect(getRowMinutes(board)).toEqual([[10], [15], [20]]);
  });

  test('a line with no catchable train in the window shows its next one', () => {
    expect(getRowMinutes(buildTrainBoard([{ inMinutes: 2 }], [{ inMinutes: 90 }]))).toEqual([
      [2],
      [90],
    ]);
  });

  test('a line with a catchable train shows none beyond the window', () => {
    expect(
      getRowMinutes(
        buildTrainBoard([{ inMinutes: 10 }], [{ inMinutes: 90, headsign: 'Winnetka' }]),
      ),
    ).toEqual([[10]]);
  });

  test('an inbound train does not stand in for the outbound one', () => {
    expect(
      getRowMinutes(buildTrainBoard([{ inMinutes: 10, headsign: 'Ogilvie' }], [{ inMinutes: 90 }])),
    ).toEqual([[10], [90]]);
  });

  test('a line shows at most one missed train', () => {
    expect(
      getRowMinutes(buildTrainBoard([{ inMinutes: 1 }, { inMinutes: 2 }, { inMinutes: 3 }])),
    ).toEqual([[1]]);
  });
});

describe('state', () => {
  test('an empty window names the next departure', () => {
    const nextDepartures = createDepartures([200]);

    expect(buildTestBoard([], { nextDepartures })).toMatchObject({
      state: 'empty',
      rows: [],
      nextDeparture: nextDepartures[0],
    });
  });

  test.each([
    [2, false],
    [2.25, true],
  ])('after %d minutes isStale is %s', (minutes, expected) => {
    expect(
      buildTestBoard(createDepartures([30]), { now: getEpochAfterStart(minutes) }).isStale,
    ).toBe(expected);
  });

  test.each([
    ['loading', 'no response has arrived', [], { entry: undefined }],
    ['unavailable', 'no response can arrive', [], { entry: undefined, isUnreachable: true }],
    ['unavailable', 'the timetable is missing', [], { status: 'noTimetable' }],
    ['unknownStop', 'the server does not know the stop', [], { status: 'unknownStop' }],
    ['filtered', 'nothing is catchable under catchableOnly', [1], { catchableOnly: true }],
    ['loading', 'the saved times have all passed', [5], { now: getEpochAfterStart(10) }],
    [
      'unavailable',
      'only the saved next departure is left',
      [5],
      { now: getEpochAfterStart(40), nextDepartures: createDepartures([70]), isUnreachable: true },
    ],
    [
      'unavailable',
      'the empty window is old',
      [],
      { now: getEpochAfterStart(20), isUnreachable: true },
    ],
  ])('is %s when %s', (expectedState, _name, minutesList, options) => {
    expect(buildTestBoard(createDepartures(minutesList), options).state).toBe(expectedState);
  });
});
