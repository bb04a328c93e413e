import { createPreview } from '../preview/createPreview.js';
import { createBrowserMap } from './createBrowserMap.js';

export const PREVIEW_READY_EVENT = 'previewready';

/** An init script can set `window.previewOptions`; the query string overrides it. */
function readOptions() {
  const query = Object.fromEntries(new URLSearchParams(window.location.search));
  const serverUrl = `http://127.0.0.1:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;
  return { serverUrl, ...window.previewOptions, ...query };
}

function followBrowserColorScheme(display) {
  const darkQuery = window.matchMedia('(prefers-color-scheme: dark)');
  const applyQuery = () => display.state.set({ colorScheme: darkQuery.matches ? 'dark' : 'light' });
  darkQuery.addEventListener('change', applyQuery);
  applyQuery();
}

/** Creates the preview, and hands it to Playwright and to the desktop page around the frame. */
export async function startPreview() {
  const { serverUrl, fontScale, fakes, settings } = readOptions();
  const preview = await createPreview({
    serverUrl,
    fakes,
    settings,
    createPlatformServices: (bundledData) => ({ map: createBrowserMap(bundledData) }),
    restartApp: () => window.location.reload(),
  });
  followBrowserColorScheme(preview.services.display);
  if (fontScale) preview.services.display.state.set({ fontScale: Number(fontScale) });

  window.preview = preview;
  window.parent.dispatchEvent(new CustomEvent(PREVIEW_READY_EVENT, { detail: preview }));
  return preview;
}
