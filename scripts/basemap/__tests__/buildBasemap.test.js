import { DOWNTOWN } from '../../../src/config/map.js';
import {
  createPlace,
  createRoad,
  createTemporaryPaths,
  readTileAt,
  writeSourceArchive,
} from '../../__tests__/testSources.js';
import { buildBasemap } from '../buildBasemap.js';
import { openArchive } from '../openArchive.js';

const getPath = createTemporaryPaths();
const HIGHWAY = createRoad({ kind: 'highway' });

/** Each source is the arguments of writeSourceArchive after the path. */
async function buildArchive(sources, options) {
  const paths = await Promise.all(
    sources.map((source, index) => writeSourceArchive(getPath(`source${index}`), ...source)),
  );
  const archives = await Promise.all(paths.map(openArchive));
  const result = await buildBasemap({ archives, outputPath: getPath('output'), ...options });
  const archive = await openArchive(getPath('output'));
  return { result, readTile: (zoom, point = DOWNTOWN) => readTileAt(archive, point, zoom) };
}

test('layers, kinds and attributes that the style does not draw are dropped', async () => {
  const { readTile } = await buildArchive([
    [
      {
        pois: [createPlace({ kind: 'cafe' })],
        roads: [
          createRoad({
            kind: 'major_road',
            name: 'State Street',
            'name:fr': 'Rue State',
            oneway: 'yes',
          }),
          createRoad({ kind: 'path' }),
          createRoad({ kind: 'minor_road', kind_detail: 'service' }),
        ],
      },
    ],
  ]);

  expect(await readTile(8)).toEqual({ roads: [{ kind: 'major_road', name: 'State Street' }] });
});

test('a name keeps only characters that the bundled glyphs have', async () => {
  const { readTile } = await buildArchive([
    [{ places: [createPlace({ kind: 'macrohood', name: 'Plzeň 華埠', min_zoom: 11 })] }],
  ]);

  expect((await readTile(8)).places[0].name).toBe('Plzen ');
});

test('a zoom that no source has is clipped from a lower one', async () => {
  const kenosha = { lat: 42.586, lon: -87.826 };
  const { readTile } = await buildArchive([
    [{ roads: [HIGHWAY, createRoad({ kind: 'highway', name: 'I-94' }, kenosha)] }],
  ]);

  expect(await readTile(14, kenosha)).toEqual({ roads: [{ kind: 'highway', name: 'I-94' }] });
});

test('a tile comes from the most detailed source, whatever their order', async () => {
  const { readTile } = await buildArchive([
    [{ roads: [HIGHWAY] }],
    [{ roads: [createRoad({ kind: 'minor_road' })] }, { zoom: 12 }],
  ]);

  expect(await readTile(11)).toEqual({ roads: [{ kind: 'highway' }] });
  expect(await readTile(14)).toEqual({ roads: [{ kind: 'minor_road' }] });
});

test.each([
  ['<a href="https://www.openstreetmap.org/copyright">&copy; OpenStreetMap</a>', true],
  [undefined, false],
])('attribution %s gives usesOpenStreetMap %s', async (attribution, usesOpenStreetMap) => {
  const { result } = await buildArchive([[{ roads: [HIGHWAY] }, { metadata: { attribution } }]]);

  expect(result).toEqual({ usesOpenStreetMap });
});

test('an archive in another schema is refused', async () => {
  await expect(buildArchive([[{ transportation: [HIGHWAY] }]])).rejects.toThrow(
    'Protomaps tiles of downtown Chicago',
  );
});

test('output above maxBytes is refused', async () => {
  await expect(buildArchive([[{ roads: [HIGHWAY] }]], { maxBytes: 100 })).rejects.toThrow(
    'the maximum is 100',
  );
});
