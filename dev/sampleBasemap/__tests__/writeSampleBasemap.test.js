import { createTemporaryPaths, readTileAt } from '../../../scripts/__tests__/testSources.js';
import { openArchive } from '../../../scripts/basemap/openArchive.js';
import { DOWNTOWN } from '../../../src/config/map.js';
import { DRAWN_KINDS } from '../../../src/domain/map/basemapLayers.js';
import { writeSampleBasemap } from '../writeSampleBasemap.js';

const getPath = createTemporaryPaths();
let archive;

beforeAll(async () => {
  await writeSampleBasemap(getPath('sample.pmtiles'));
  archive = await openArchive(getPath('sample.pmtiles'));
});

test('the sample has every layer of the style, and only kinds that it draws', async () => {
  const tile = await readTileAt(archive, DOWNTOWN, 8);

  for (const [layerName, kinds] of Object.entries(DRAWN_KINDS)) {
    expect(kinds).toEqual(expect.arrayContaining(tile[layerName].map(({ kind }) => kind)));
  }
});

test('downtown has its named streets', async () => {
  const { roads } = await readTileAt(archive, DOWNTOWN, 10);

  expect(roads.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['State Street', 'Michigan Avenue', 'Lake Shore Drive']),
  );
});

test('no street runs into the lake', async () => {
  expect(await readTileAt(archive, { lat: 41.95, lon: -87.5 }, 12)).toEqual({
    water: [{ kind: 'lake' }],
  });
});
