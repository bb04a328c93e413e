import { createStopList, STOPS } from '../../../__tests__/support/testNetwork.js';
import { createStopCatalog } from '../../stops/stopCatalog.js';
import { createBoardTargets, hasNothingCatchable, orderBoards } from '../boardLayout.js';

describe('createBoardTargets', () => {
  const catalog = createStopCatalog(createStopList());
  const nearby = [STOPS.clarkBus, STOPS.belmont].map(({ id }) => catalog.getStop(id));

  const createTargets = (favorites, filterFields) =>
    createBoardTargets({
      catalog,
      stopSet: { nearby, farther: [] },
      favorites: favorites.map(([stop, routeId = null]) => ({ stopId: stop.id, routeId })),
      filter: { board: 'nearby', mode: null, routeIds: [], stepFreeOnly: false, ...filterFields },
    });
  const getNames = (targets) => targets.map(({ stop }) => stop.name);

  test('favorites come first at any distance, and no stop appears twice', () => {
    expect(getNames(createTargets([[STOPS.lake], [STOPS.belmont]]))).toEqual([
      'Lake',
      'Belmont',
      'Clark & Belmont',
    ]);
  });

  test.each([
    ['of the other board', [[STOPS.ogilvie]], {}],
    ['that left the stop list', [[{ id: 'cta:removed' }]], {}],
    ['that the filter excludes', [[STOPS.northClybourn]], { stepFreeOnly: true }],
    [
      'whose one route the filter excludes',
      [[STOPS.fullerton, 'cta:Brn']],
      { routeIds: ['cta:Red'] },
    ],
  ])('a favorite %s is omitted', (_name, favorites, filter) => {
    expect(getNames(createTargets(favorites, filter))).toEqual(['Clark & Belmont', 'Belmont']);
  });

  test('a distant route favorite shows only its route', () => {
    expect(createTargets([[STOPS.fullerton, 'cta:Brn']])[0].routeIds).toEqual(['cta:Brn']);
  });

  test('a nearby route favorite keeps the stop’s other routes', () => {
    expect(createTargets([[STOPS.belmont, 'cta:Brn']])[0]).toMatchObject({
      routeIds: undefined,
      favoriteRouteIds: ['cta:Brn'],
    });
  });
});

const createBoard = (key, { section = 'nearby', state = 'ready', departsAt } = {}) => ({
  key,
  section,
  state,
  rows: departsAt ? [{ times: [{ departsAt }] }] : [],
});

describe('orderBoards', () => {
  const BOARDS = [
    createBoard('favorite', { section: 'favorites', departsAt: 9 }),
    createBoard('empty', { state: 'empty' }),
    createBoard('later', { departsAt: 5 }),
    createBoard('filtered', { state: 'filtered' }),
    createBoard('sooner', { departsAt: 3 }),
    createBoard('farther', { section: 'farther', departsAt: 1 }),
  ];

  test.each([
    ['distance', ['favorite', 'later', 'sooner', 'empty', 'farther']],
    ['earliest', ['favorite', 'sooner', 'later', 'empty', 'farther']],
  ])('the %s sort gives %j', (sort, expectedKeys) => {
    expect(orderBoards(BOARDS, sort).map(({ key }) => key)).toEqual(expectedKeys);
  });
});

test.each([
  [['filtered', 'empty'], true],
  [['filtered', 'ready'], false],
  [['empty'], false],
])('hasNothingCatchable for the states %j is %s', (states, expected) => {
  expect(hasNothingCatchable(states.map((state) => ({ state })))).toBe(expected);
});
