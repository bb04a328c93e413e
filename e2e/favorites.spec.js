import { FAVORITES, getButton, seedFavorites, STOP_IDS } from './support/alerts.js';
import { expect, test } from './support/fixtures.js';

const DRAG_STEP_COUNT = 20;

const getStopHeadings = (page) => page.getByRole('button', { name: /(min walk|mi away)$/ });

const getFavoriteNames = async (app) =>
  (await app.getState()).favorites.items.map(({ stopName }) => stopName);

async function openEditor(app) {
  await app.open({ link: 'catch312://favorites' });
  await seedFavorites(app, FAVORITES);
  await getButton(app.page, 'Edit favorites').click();
}

async function dragFavorite(page, fromIndex, toIndex) {
  const handles = page.getByTestId('drag-handle');
  const getHandleBox = (index) => handles.nth(index).boundingBox();
  const target = await getHandleBox(toIndex);

  // The list ignores a press until it has measured its rows. A row that it picks up grows.
  await expect(async () => {
    await page.mouse.up();
    await handles.nth(fromIndex).hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await getHandleBox(fromIndex)).width, { timeout: 2000 })
      .toBeGreaterThan(target.width);
  }).toPass();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, {
    steps: DRAG_STEP_COUNT,
  });
  await expect.poll(async () => (await getHandleBox(toIndex)).y).not.toBe(target.y);
  await page.mouse.up();
}

test('a distant stop starred in Stop Detail is first on Nearby after a restart', async ({
  app,
  page,
}) => {
  await app.open({ link: `catch312://stop/${STOP_IDS.fullerton}` });
  await getButton(page, 'Add to favorites').click();
  await page.getByRole('checkbox', { name: 'Whole stop' }).click();

  await app.restart();

  await expect(getStopHeadings(page).first()).toHaveAccessibleName(/^Fullerton, favorite/);
});

test('dragging reorders the favorites, on Nearby too', async ({ app, page }) => {
  await openEditor(app);

  await dragFavorite(page, 0, 2);

  await expect.poll(() => getFavoriteNames(app)).toEqual(['Clark & Belmont', 'Ogilvie', 'Belmont']);
  await page.getByRole('tab', { name: 'Nearby' }).click();
  await expect(getStopHeadings(page).first()).toHaveAccessibleName(/^Clark & Belmont, favorite/);
});

test('Undo puts a removed favorite back in its position', async ({ app, page }) => {
  await openEditor(app);
  await getButton(page, 'Remove Clark & Belmont, Southbound').click();
  await expect(page.getByTestId('drag-handle')).toHaveCount(2);

  await getButton(page, 'Undo').click();

  await expect(
    page.getByRole('group', { name: 'Clark & Belmont, Southbound, 2 of 3' }),
  ).toBeVisible();
});

test('the limit message leads a free rider to Premium', async ({ app, page }) => {
  await app.open({ link: `catch312://stop/${STOP_IDS.fullerton}` });
  await seedFavorites(app, FAVORITES);
  await getButton(page, 'Add to favorites').click();
  await page.getByRole('checkbox', { name: 'Whole stop' }).click();

  await getButton(page, 'See Premium').click();

  await expect(page.getByRole('button', { name: /^Subscribe/ })).toBeVisible();
  expect(await getFavoriteNames(app)).toHaveLength(3);
});

test('a subscriber can add a 4th favorite', async ({ app, page }) => {
  await app.open({ isPremium: true, link: `catch312://stop/${STOP_IDS.belmontBus}` });
  await seedFavorites(app, FAVORITES);

  await getButton(page, 'Add to favorites').click();

  await expect(getButton(page, 'Remove from favorites')).toBeVisible();
  expect(await getFavoriteNames(app)).toHaveLength(4);
});
