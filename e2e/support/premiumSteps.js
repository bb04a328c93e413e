export const PREMIUM_LINK = 'catch312://premium';

export const getSubscribeButton = (page) =>
  page.getByRole('button', { name: 'Subscribe for $2.99 a month' });

export const getSubscriberHeading = (page) =>
  page.getByRole('heading', { name: 'You have Premium' });

/** Copies the recovery code on the Premium screen, and returns it as the rider would paste it. */
export async function copyRecoveryCode(app) {
  await app.page.getByRole('button', { name: 'Copy code' }).click();
  return (await app.getFake('clipboard')).text;
}

/** Starts on the Premium screen. */
export async function submitRecoveryCode(page, code) {
  await page.getByRole('button', { name: 'Enter a recovery code' }).click();
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
}
