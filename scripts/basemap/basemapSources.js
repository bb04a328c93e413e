/** Splits the value of BASEMAP_SOURCES into URLs and file paths. */
export function parseBasemapSources(text = '') {
  return text
    .split(',')
    .map((source) => source.trim())
    .filter(Boolean);
}
