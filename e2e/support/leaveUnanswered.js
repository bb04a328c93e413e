/** Capturing every variant takes longer than the app's request timeout, so that is disabled too. */
export async function leaveUnanswered(page, url) {
  const disableTimeout = () =>
    void Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
  await page.addInitScript(disableTimeout);
  await page.evaluate(disableTimeout);
  await page.route(url, () => {});
}
