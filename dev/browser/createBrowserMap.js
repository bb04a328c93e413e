/** The preview's counterpart of src/services/map.js, which draws with maplibre-gl. */
export function createBrowserMap(bundledData) {
  let renderer;
  return {
    getRenderer: () =>
      (renderer ??= { assets: bundledData.loadMapAssets(), ...require('./BrowserMap.js') }),
  };
}
