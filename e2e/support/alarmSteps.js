import { expect } from '@playwright/test';

import { seedFavorites } from './alerts.js';

export const BELMONT_LINK = 'catch312://stop/cta:41320';

export const NOTIFICATIONS_ALLOWED = { notifications: { permission: 'granted' } };

export const getChoice = (page, name) => page.getByRole('radio', { name, exact: true });

export async function openAlarmEditor(app, stopLink) {
  await app.openLink(stopLink);
  await app.page.getByRole('button', { name: 'Set an alarm' }).click();
  await expect(app.page.getByRole('heading', { name: 'New alarm' })).toBeVisible();
  await app.waitForRequests();
}

/** Chooses each of `choiceNames` in the open editor, and saves. */
export async function saveAlarm(app, choiceNames = []) {
  for (const name of choiceNames) await getChoice(app.page, name).click();
  await app.waitForRequests();
  await app.page.getByRole('button', { name: 'Save alarm' }).click();
  await expect(app.page.getByRole('heading', { name: 'Alarms' })).toBeVisible();
  await app.waitForRequests();
}

export const addFavorite = (app, stopId, stopName) => seedFavorites(app, [{ stopId, stopName }]);
