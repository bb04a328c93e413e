/** The data that `npm run dev` builds, kept apart from generated/ so that it cannot ship. */
export function createFakeBundledData() {
  return {
    loadStopList: () => require('../generated/stopList.json'),
    loadSystemMap: () => require('../generated/systemMap.json'),
    loadMapAssets: () => ({
      ...require('../generated/basemap.json'),
      tiles: require('../generated/basemap.pmtiles'),
      glyphs: {
        'outfit-regular/0-255': require('../generated/glyphs/outfit-regular/0-255.pbf'),
        'outfit-regular/8192-8447': require('../generated/glyphs/outfit-regular/8192-8447.pbf'),
        'outfit-semibold/0-255': require('../generated/glyphs/outfit-semibold/0-255.pbf'),
        'outfit-semibold/8192-8447': require('../generated/glyphs/outfit-semibold/8192-8447.pbf'),
      },
    }),
  };
}
