/** The output of `npm run data:build`. Each file is evaluated on first use, not at start-up. */
export function createBundledData() {
  return {
    loadStopList: () => require('../../generated/stopList.json'),
    loadSystemMap: () => require('../../generated/systemMap.json'),
    loadMapAssets: () => ({
      ...require('../../generated/basemap.json'),
      tiles: require('../../generated/basemap.pmtiles'),
      glyphs: {
        'outfit-regular/0-255': require('../../generated/glyphs/outfit-regular/0-255.pbf'),
        'outfit-regular/8192-8447': require('../../generated/glyphs/outfit-regular/8192-8447.pbf'),
        'outfit-semibold/0-255': require('../../generated/glyphs/outfit-semibold/0-255.pbf'),
        'outfit-semibold/8192-8447': require('../../generated/glyphs/outfit-semibold/8192-8447.pbf'),
      },
    }),
  };
}
