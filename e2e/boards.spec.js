import { PHONE_SIZES } from '../dev/browser/phoneSizes.js';
import { TEXT_VARIANTS } from '../src/config/theme.js';
import { expect, test } from './support/fixtures.js';

const MINUTE_MS = 60_000;
const TIME_LABEL = / to .+, (now|\d+ minutes?), /;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getBoard = (page, board = 'nearby') => page.getByTestId(`${board}-board`);
const getTimes = (page, name = TIME_LABEL) => getBoard(page).getByRole('button', { name });

test('a first launch leads to a live board, and no request holds a coordinate', async ({
  app,
  page,
}) => {
  await app.open({ hasOnboarded: false });
  await getButton(page, 'Skip').click();
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Clark & Belmont, Southbound, 1 min walk')).toBeVisible();
  await expect(getTimes(page, /, live, /).first()).toBeVisible();
  expect(
    JSON.stringify(app.requests.map(({ url, body }) => [new URL(url).search, body])),
  ).not.toMatch(/41\.9|87\.6/);
});

test('a countdown is the server’s prediction less the current time', async ({
  app,
  page,
  scenario,
}) => {
  const departures = await scenario.fetchDepartures('cta:1298');
  const minutes = Math.floor(
    (Date.parse(departures[0].predictedAt) - scenario.getNow()) / MINUTE_MS,
  );

  await app.open();

  await expect(getTimes(page).first()).toHaveAccessibleName(
    new RegExp(`^22 bus to Harrison, ${minutes} minutes, live`),
  );
});

test('a time opens the Alighting picker', async ({ app, page }) => {
  await app.open();

  await getTimes(page).first().click();

  await expect(page.getByRole('heading', { name: 'Where are you getting off?' })).toBeVisible();
});

test('the catchable filter leaves no too-late time', async ({ app, page }) => {
  await app.open();
  await expect(getTimes(page, /too late$/).first()).toBeVisible();

  await page.getByRole('checkbox', { name: 'Catchable only' }).click();

  await expect(getTimes(page, /too late$/)).toHaveCount(0);
});

test('the board survives a server outage and a restart, then recovers by itself', async ({
  app,
  page,
  scenario,
}) => {
  await app.open();
  await scenario.updateSettings({ apiMode: 'unreachable' });
  await scenario.advanceTime(3 * MINUTE_MS);
  await app.restart();
  await expect(page.getByText('Last updated 8:12')).toBeVisible();
  await expect(getTimes(page, /out of date/).first()).toBeVisible();

  await scenario.updateSettings({ apiMode: 'server' });
  await scenario.advanceTime(2 * MINUTE_MS);

  await expect(page.getByText(/^Live as of 8:17/)).toBeVisible();
  await expect(getTimes(page, /out of date/)).toHaveCount(0);
});

test('in a suburb, Nearby points to the Metra trains', async ({ app, page }) => {
  await app.open({ place: 'naperville' });

  await getButton(page, 'See Metra').click();

  await expect(
    getBoard(page, 'metra')
      .getByRole('button', { name: /^Metra BNSF to Union Station/ })
      .first(),
  ).toBeVisible();
});

test('a subscriber reads L times after a cold start in airplane mode', async ({
  app,
  page,
  scenario,
}) => {
  await app.open({ isPremium: true });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Offline L schedule/ }).click();
  await getButton(page, 'Download').click();
  await expect(page.getByText('Ready to use offline')).toBeVisible();

  await app.setOnline(false);
  await scenario.advanceTime(10 * MINUTE_MS);
  await app.restart();
  await page.getByRole('checkbox', { name: 'L trains only' }).click();

  await expect(
    getBoard(page)
      .getByRole('button', { name: /^Red Line to Howard, \d+ minutes, scheduled/ })
      .first(),
  ).toBeVisible();
});

/** Returns the text that is cut off by, or runs out of, an element around it. */
function findClippedText(board) {
  const walker = document.createTreeWalker(board, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const clippedTexts = [];
  while (walker.nextNode()) {
    // A space at a line break hangs outside the line, and draws nothing.
    range.setStart(walker.currentNode, 0);
    range.setEnd(walker.currentNode, walker.currentNode.data.trimEnd().length);
    if (range.collapsed) continue;
    const { left, right } = range.getBoundingClientRect();
    for (
      let parent = walker.currentNode.parentElement;
      parent !== board;
      parent = parent.parentElement
    ) {
      if (getComputedStyle(parent).overflowX === 'auto') break;
      const bounds = parent.getBoundingClientRect();
      if (left < bounds.left - 1 || right > bounds.right + 1)
        clippedTexts.push(walker.currentNode.data);
    }
  }
  return clippedTexts;
}

for (const fontScale of [1, 1.25, 2]) {
  test(`no text clips on a small phone at ${fontScale * 100}% text`, async ({ app, page }) => {
    const { width, height } = PHONE_SIZES.small;
    await page.setViewportSize({ width, height });
    await app.open({ place: 'canalAndMadison', fakes: { display: { fontScale } } });
    await expect(getBoard(page).getByRole('heading').first()).toHaveCSS(
      'font-size',
      `${TEXT_VARIANTS.heading.size * fontScale}px`,
    );
    expect(await getBoard(page).evaluate(findClippedText)).toEqual([]);

    await page.getByRole('tab', { name: 'Metra' }).click();
    await app.waitForRequests();
    expect(await getBoard(page, 'metra').evaluate(findClippedText)).toEqual([]);
  });
}

test('the filter sheet fits a small phone at 200% text, and scrolls to Done', async ({
  app,
  page,
}) => {
  const { width, height } = PHONE_SIZES.small;
  await page.setViewportSize({ width, height });
  await app.open({ fakes: { display: { fontScale: 2 } } });

  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
