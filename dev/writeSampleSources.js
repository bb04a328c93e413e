// Writes the sample network's cta.zip, metra.zip and basemap.pmtiles, as sources for data:build.
import path from 'node:path';

import { writeSampleFeeds } from './sample/writeSampleFeeds.js';
import { writeSampleBasemap } from './sampleBasemap/writeSampleBasemap.js';

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: node dev/writeSampleSources.js <outputDirectory>');
  process.exit(1);
}

await writeSampleFeeds({ outputDirectory, now: Date.now() });
await writeSampleBasemap(path.join(outputDirectory, 'basemap.pmtiles'));
