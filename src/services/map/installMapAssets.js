import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

async function getLocalUri(assetModule) {
  const [{ localUri }] = await Asset.loadAsync(assetModule);
  return localUri;
}

async function copyAssets({ tiles, glyphs }) {
  // MapLibre finds glyphs by a URL template, and an asset's own path does not fit one.
  const glyphDirectory = new Directory(Paths.cache, 'map-glyphs');
  glyphDirectory.create({ idempotent: true });
  const copyGlyphs = async ([name, assetModule]) =>
    new File(await getLocalUri(assetModule)).copy(
      new File(glyphDirectory, `${name.replace('/', '.')}.pbf`),
      { overwrite: true },
    );

  // On Android, only a file outside the APK answers the range reads that PMTiles needs.
  const [tilesUri] = await Promise.all([
    getLocalUri(tiles),
    ...Object.entries(glyphs).map(copyGlyphs),
  ]);
  return {
    tilesUrl: `pmtiles://${tilesUri}`,
    glyphsUrl: `${glyphDirectory.uri.replace(/\/$/, '')}/{fontstack}.{range}.pbf`,
  };
}

const installations = new WeakMap();

/** Resolves to file URLs of the bundled tiles and glyphs. It copies them once, unless that fails. */
export function installMapAssets(assets) {
  if (!installations.has(assets)) {
    const installation = copyAssets(assets);
    installations.set(assets, installation);
    installation.catch(() => installations.delete(assets));
  }
  return installations.get(assets);
}
