import { expect } from '@playwright/test';

const getIdleMap = (page) => page.locator('[data-testid=map][data-idle]:visible');

/** Taps the map at a position in its box, by default the middle. */
export const tapMap = (page, position) => getIdleMap(page).click({ position });

/** Zooms in by double taps in the middle of the map, or out for a negative levelCount. */
export async function zoomMap(page, levelCount) {
  for (let level = 0; level < Math.abs(levelCount); level += 1) {
    await getIdleMap(page).dblclick({ modifiers: levelCount < 0 ? ['Shift'] : [] });
  }
}

/** Opens a station's sheet on the system map, through the list of lines. */
export async function selectStation(page, lineName, stationName) {
  const closeButton = page.getByRole('button', { name: 'Close', exact: true });
  if (await closeButton.isVisible()) await closeButton.click();
  await page.getByRole('button', { name: 'Lines and stations' }).click();
  await page.getByRole('button', { name: lineName }).click();
  await page.getByRole('button', { name: `Show ${stationName} on the map` }).click();
  await expect(page.getByRole('heading', { name: stationName })).toBeVisible();
}

/** Starts the app with location denied, and opens the point picker from Nearby. */
export async function openPointPicker(app) {
  await app.open({ fakes: { location: { permission: 'denied' } } });
  await app.page.getByRole('button', { name: 'Choose on the map' }).click();
  await expect(app.page.getByRole('heading', { name: 'Where are you starting?' })).toBeVisible();
}
