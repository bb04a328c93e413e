import { MAP_BOUNDS } from '../../../src/config/map.js';
import { createTemporaryPaths } from '../../__tests__/testSources.js';
import { openArchive } from '../openArchive.js';
import { listTiles } from '../tileGrid.js';
import { writeArchive } from '../writeArchive.js';

const getPath = createTemporaryPaths();

async function writeAndOpen(getText) {
  const tiles = listTiles(MAP_BOUNDS, 13).map((tile) => ({
    ...tile,
    data: Buffer.from(getText(tile)),
  }));
  await writeArchive(getPath('archive'), {
    tiles,
    minZoom: 13,
    maxZoom: 13,
    bounds: MAP_BOUNDS,
    metadata: {},
  });
  return { tiles, archive: await openArchive(getPath('archive')) };
}

test('the pmtiles reader finds every tile, across several leaf directories', async () => {
  const { tiles, archive } = await writeAndOpen(({ x, y }) => `${x}/${y}`);

  for (const { z, x, y, data } of tiles) {
    expect(Buffer.from((await archive.getZxy(z, x, y)).data)).toEqual(data);
  }
  expect(tiles.length).toBeGreaterThan(1024);
});

test('the header has the zoom range and the bounds', async () => {
  const { archive } = await writeAndOpen(() => 'tile');

  expect(await archive.getHeader()).toMatchObject({
    minZoom: 13,
    maxZoom: 13,
    minLon: -88.8,
    maxLat: 42.7,
  });
});

test('identical tiles are stored once', async () => {
  const { archive } = await writeAndOpen(() => 'lake');

  expect((await archive.getHeader()).numTileContents).toBe(1);
});
