import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { buildBundledData } from '../buildBundledData.js';
import { createRoad, createTemporaryPaths, writeFeed, writeSourceArchive } from './testSources.js';

const getPath = createTemporaryPaths();

const FILE_SOURCES = {
  ctaGtfsSource: getPath('cta.zip'),
  metraGtfsSource: getPath('metra.zip'),
  basemapSources: [getPath('source.pmtiles')],
};

let server;
const getUrl = (fileName) => `http://127.0.0.1:${server.address().port}/${fileName}`;

const buildIntoDirectory = (directoryName, sources) =>
  buildBundledData({ ...FILE_SOURCES, ...sources, outputDirectory: getPath(directoryName) });

beforeAll(async () => {
  await writeFeed(getPath('cta.zip'), [
    {
      routeId: '8',
      routeType: 3,
      stops: [
        ['1', 0, 0],
        ['2', 900, 0],
      ],
    },
  ]);
  await writeFeed(getPath('metra.zip'), [
    {
      routeId: 'ME',
      routeType: 2,
      stops: [
        ['A', 0, 500],
        ['B', -900, 500],
      ],
    },
  ]);
  await writeSourceArchive(getPath('source.pmtiles'), { roads: [createRoad({ kind: 'highway' })] });
  await buildIntoDirectory('from-files');
  server = express().use(express.static(getPath())).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(() => server.close());

test('the output has every file that the app loads', () => {
  const fileNames = readdirSync(getPath('from-files'), { recursive: true }).filter((name) =>
    name.includes('.'),
  );

  expect(fileNames.sort()).toEqual([
    'basemap.json',
    'basemap.pmtiles',
    'glyphs/outfit-regular/0-255.pbf',
    'glyphs/outfit-regular/8192-8447.pbf',
    'glyphs/outfit-semibold/0-255.pbf',
    'glyphs/outfit-semibold/8192-8447.pbf',
    'stopList.json',
    'systemMap.json',
  ]);
});

test('URLs give the same output as file paths', async () => {
  await buildIntoDirectory('from-urls', {
    ctaGtfsSource: getUrl('cta.zip'),
    metraGtfsSource: getUrl('metra.zip'),
    basemapSources: [getUrl('source.pmtiles')],
  });

  for (const fileName of ['basemap.pmtiles', 'stopList.json', 'systemMap.json']) {
    expect(readFileSync(getPath('from-urls', fileName))).toEqual(
      readFileSync(getPath('from-files', fileName)),
    );
  }
});

test.each([
  [
    'a missing feed',
    () => ({ ctaGtfsSource: getPath('absent.zip') }),
    /CTA_GTFS_SOURCE \(.*absent\.zip\)/,
  ],
  [
    'a feed URL that answers 404',
    () => ({ metraGtfsSource: getUrl('absent.zip') }),
    /METRA_GTFS_SOURCE .* HTTP 404/,
  ],
  [
    'a missing archive',
    () => ({ basemapSources: [getPath('absent.pmtiles')] }),
    /BASEMAP_SOURCES \(.*absent\.pmtiles\)/,
  ],
  [
    'a zip given as an archive',
    () => ({ basemapSources: [getPath('cta.zip')] }),
    /as a PMTiles archive/,
  ],
])('%s is named, and nothing is written', async (_name, getSources, expectedMessage) => {
  await expect(buildIntoDirectory('failed', getSources())).rejects.toThrow(expectedMessage);

  expect(existsSync(getPath('failed'))).toBe(false);
});

test('data:build without BASEMAP_SOURCES says what to set', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    [fileURLToPath(new URL('../buildData.js', import.meta.url))],
    {
      env: { CTA_GTFS_SOURCE: getPath('cta.zip'), METRA_GTFS_SOURCE: getPath('metra.zip') },
      encoding: 'utf8',
    },
  );

  expect(status).toBe(1);
  expect(stderr).toMatch(/BASEMAP_SOURCES is not set\. Set it to/);
});
