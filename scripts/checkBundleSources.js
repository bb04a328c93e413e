import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Usage: node scripts/checkBundleSources.js <output directory of `expo export --source-maps`> */

const PLATFORM_COUNT = 2;
const DEV_SOURCE_PATTERN = /^\/?dev\/|\/__tests__\/|node_modules\/(maplibre-gl|react-native-web)\//;

const [exportDirectory] = process.argv.slice(2);
const sourceMapPaths = readdirSync(exportDirectory, { recursive: true })
  .filter((fileName) => fileName.endsWith('.map'))
  .map((fileName) => path.join(exportDirectory, fileName));

if (sourceMapPaths.length !== PLATFORM_COUNT) {
  throw new Error(
    `Expected ${PLATFORM_COUNT} source maps in ${exportDirectory}; found ${sourceMapPaths.length}.`,
  );
}

for (const sourceMapPath of sourceMapPaths) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code:\n${devSources.join('\n')}`);
  }
  console.log(`${path.basename(sourceMapPath)}: ${sources.length} modules, none from dev/.`);
}
