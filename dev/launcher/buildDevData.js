import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { parseBasemapSources } from '../../scripts/basemap/basemapSources.js';
import { buildBundledData } from '../../scripts/buildBundledData.js';
import { writeSampleFeeds } from '../sample/writeSampleFeeds.js';
import { writeSampleBasemap } from '../sampleBasemap/writeSampleBasemap.js';
import { ROOT_DIRECTORY } from './expo.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/generated');
const FINGERPRINT_PATH = path.join(OUTPUT_DIRECTORY, 'fingerprint.txt');

/** The code that decides the output. */
const INPUT_PATHS = [
  'dev/sample',
  'dev/sampleBasemap',
  'scripts',
  'server/timetable',
  'src/config/map.js',
  'src/domain/map',
  'src/domain/stops/stopList.js',
  'src/utils',
];

const getSources = (env) => ({
  ctaGtfsSource: env.CTA_GTFS_SOURCE || null,
  metraGtfsSource: env.METRA_GTFS_SOURCE || null,
  basemapSources: env.BASEMAP_SOURCES ? parseBasemapSources(env.BASEMAP_SOURCES) : null,
});

function listFiles(inputPath) {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath)
    .filter((name) => name !== '__tests__')
    .flatMap((name) => listFiles(path.join(inputPath, name)));
}

function getFingerprint(sources) {
  const hash = createHash('sha256').update(JSON.stringify(sources));
  const codePaths = INPUT_PATHS.flatMap((input) => listFiles(path.join(ROOT_DIRECTORY, input)));
  codePaths.forEach((codePath) => hash.update(readFileSync(codePath)));
  const dataPaths = Object.values(sources)
    .flat()
    .filter((source) => source && existsSync(source));
  dataPaths.forEach((dataPath) => hash.update(String(statSync(dataPath).mtimeMs)));
  return hash.digest('hex');
}

async function buildWithSampleDefaults(sources, sampleDirectory) {
  const feeds = await writeSampleFeeds({ outputDirectory: sampleDirectory, now: Date.now() });
  const sampleBasemapPath = path.join(sampleDirectory, 'basemap.pmtiles');
  if (!sources.basemapSources) await writeSampleBasemap(sampleBasemapPath);

  await buildBundledData({
    ctaGtfsSource: sources.ctaGtfsSource ?? feeds.ctaZipPath,
    metraGtfsSource: sources.metraGtfsSource ?? feeds.metraZipPath,
    basemapSources: sources.basemapSources ?? [sampleBasemapPath],
    outputDirectory: OUTPUT_DIRECTORY,
  });
}

/** Metro does not bundle web workers, so the browser preview serves maplibre-gl's as a file. */
function copyMapWorker() {
  const workerUrl = import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs');
  const publicPath = path.join(ROOT_DIRECTORY, 'dev/browser/public/maplibre-gl-worker.mjs');
  return cp(fileURLToPath(workerUrl), publicPath);
}

/**
 * Builds the previews' stop list and map from the sources in `env`, or else from the sample network.
 * The build is skipped when its inputs are unchanged; otherwise `onBuildStart` is called first.
 */
export async function buildDevData({ env = {}, onBuildStart } = {}) {
  await copyMapWorker();
  const sources = getSources(env);
  const fingerprint = getFingerprint(sources);
  if (existsSync(FINGERPRINT_PATH) && readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint)
    return;

  onBuildStart?.();
  await rm(FINGERPRINT_PATH, { force: true });
  const sampleDirectory = await mkdtemp(path.join(tmpdir(), 'catch312-sample-'));
  try {
    await buildWithSampleDefaults(sources, sampleDirectory);
  } finally {
    await rm(sampleDirectory, { recursive: true });
  }
  await writeFile(FINGERPRINT_PATH, fingerprint);
}
