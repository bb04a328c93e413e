export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

/** Opens the phone frame and the scenario panel. Resolves to the locator of the app's frame. */
export async function openDesktopPreview({ page }, devServer) {
  await page.addInitScript((options) => (window.previewOptions = options), {
    serverUrl: devServer.url,
    fakes: { location: { permission: 'granted' } },
    settings: { hasOnboarded: true },
  });
  await page.goto(process.env.PREVIEW_URL);
  await page.getByRole('radiogroup', { name: 'Scenario controls' }).waitFor();
  return page.frameLocator('iframe');
}
