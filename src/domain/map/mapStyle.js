import { BASEMAP_SOURCE_ID, createBasemapLayers } from './basemapLayers.js';

/** Returns the MapLibre style of the basemap in a theme's colors. */
export function createMapStyle(colors, { tilesUrl, glyphsUrl }) {
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: { [BASEMAP_SOURCE_ID]: { type: 'vector', url: tilesUrl } },
    layers: createBasemapLayers(colors),
  };
}

/** Returns a style with overlays `{ id, data, layers }` added on top, in order. */
export function addOverlays(style, overlays) {
  const overlaySources = overlays.map(({ id, data }) => [id, { type: 'geojson', data }]);
  const overlayLayers = overlays.flatMap(({ id, layers }) =>
    layers.map((layer) => ({ ...layer, source: id })),
  );
  return {
    ...style,
    sources: { ...style.sources, ...Object.fromEntries(overlaySources) },
    layers: [...style.layers, ...overlayLayers],
  };
}
