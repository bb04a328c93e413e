import { fileURLToPath } from 'node:url';
import { loadConfig } from '../server/config.js';
import { buildBundledData } from './buildBundledData.js';
import { parseBasemapSources } from './basemap/basemapSources.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../generated', import.meta.url));

async function buildData({ BASEMAP_SOURCES, CTA_GTFS_SOURCE, METRA_GTFS_SOURCE }) {
  const basemapSources = parseBasemapSources(BASEMAP_SOURCES);
  if (basemapSources.length === 0) {
    throw new Error(
      'BASEMAP_SOURCES is not set. Set it to one or more Protomaps archives (.pmtiles), as URLs or file paths separated by commas. See docs/data.md.',
    );
  }
  // The app's stop ids must be the server's, so both have the same default feeds.
  const { ctaGtfsSource, metraGtfsSource } = loadConfig({ CTA_GTFS_SOURCE, METRA_GTFS_SOURCE });
  await buildBundledData({
    ctaGtfsSource,
    metraGtfsSource,
    basemapSources,
    outputDirectory: OUTPUT_DIRECTORY,
  });
}

try {
  await buildData(process.env);
  console.log(`Built the stop list and the map in ${OUTPUT_DIRECTORY}`);
} catch (error) {
  console.error(`data:build failed. ${error.message}`);
  process.exitCode = 1;
}
