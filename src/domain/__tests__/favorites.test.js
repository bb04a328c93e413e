import { createStopList, STOPS } from '../../__tests__/support/testNetwork.js';
import { describeFavorite, describeFavoriteLimit, insertFavorite } from '../favorites.js';
import { createStopCatalog } from '../stops/stopCatalog.js';

test('insertFavorite moves an existing favorite and renumbers every position', () => {
  const favorites = ['a', 'b', 'c'].map((id, position) => ({ id, position }));

  expect(insertFavorite(favorites, favorites[0], 2)).toEqual([
    { id: 'b', position: 0 },
    { id: 'c', position: 1 },
    { id: 'a', position: 2 },
  ]);
});

test.each([
  [
    3,
    false,
    'The free plan keeps 3 favorites. Remove one to add another, or get Premium for up to 10.',
  ],
  [
    5,
    false,
    'The free plan keeps 3 favorites. Remove 3 to add another, or get Premium for up to 10.',
  ],
  [10, true, 'You can keep up to 10 favorites. Remove one to add another.'],
])('describeFavoriteLimit(%i, %p)', (favoriteCount, isPremium, expectedText) => {
  expect(describeFavoriteLimit(favoriteCount, isPremium)).toBe(expectedText);
});

test.each([
  [STOPS.belmont.id, null, 'L station'],
  [STOPS.belmont.id, 'cta:Red', 'L station · Red Line only'],
  [STOPS.belmont.id, 'cta:22', 'The 22 bus no longer stops here'],
  ['cta:40260', null, 'This stop is no longer in service'],
])(
  'the favorite of stop %s and route %s is described as "%s"',
  (stopId, routeId, expectedSubtitle) => {
    const catalog = createStopCatalog(createStopList());

    expect(describeFavorite({ stopId, routeId, stopName: 'Saved name' }, catalog).subtitle).toBe(
      expectedSubtitle,
    );
  },
);
