/**
 * The map adapter. getRenderer loads MapLibre on first use, so a cold start runs no map code.
 * src/components/map/MapCanvas.js describes the props of the two components.
 */
export function createMap(bundledData) {
  let renderer;
  return {
    getRenderer: () =>
      (renderer ??= {
        assets: bundledData.loadMapAssets(),
        MapView: require('./map/NativeMapView.js').default,
        MapMarker: require('./map/NativeMapMarker.js').default,
      }),
  };
}
