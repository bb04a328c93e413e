import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildBasemap } from './basemap/buildBasemap.js';
import { openArchive } from './basemap/openArchive.js';
import { buildGlyphs } from './glyphs/buildGlyphs.js';
import { loadTimetable } from './loadTimetable.js';
import { buildStopList } from './stopList/buildStopList.js';
import { buildSystemMap } from './systemMap/buildSystemMap.js';

/**
 * Builds the files that src/services/bundledData.js loads. Each source is a URL or a file path.
 * outputDirectory changes only after every file is built, so it never mixes two builds.
 */
export async function buildBundledData({
  ctaGtfsSource,
  metraGtfsSource,
  basemapSources,
  outputDirectory,
}) {
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'catch312-data-'));
  const getPath = (fileName) => path.join(workDirectory, 'output', fileName);
  const writeJson = (fileName, value) => writeFile(getPath(fileName), JSON.stringify(value));

  try {
    // Opened first, so that a wrong path fails before the feeds download.
    const archives = await Promise.all(basemapSources.map(openArchive));
    const timetables = {
      cta: await loadTimetable('cta', ctaGtfsSource, workDirectory),
      metra: await loadTimetable('metra', metraGtfsSource, workDirectory),
    };
    await buildGlyphs(getPath('glyphs'));
    await writeJson('stopList.json', buildStopList(timetables));
    await writeJson('systemMap.json', buildSystemMap(timetables));
    await writeJson(
      'basemap.json',
      await buildBasemap({ archives, outputPath: getPath('basemap.pmtiles') }),
    );
    await cp(getPath('.'), outputDirectory, { recursive: true });
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}
