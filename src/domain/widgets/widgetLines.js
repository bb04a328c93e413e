/**
 * Returns what a widget lists below its header, from an entry's content. Each line is { url, title,
 * row } or { url, title, message }. A small widget names its stop in the header, so it has no titles.
 */
export function listWidgetLines({ notice, url, firstStop, stops }, isSmall) {
  if (notice) return [{ ...notice, url }];
  return (isSmall ? [firstStop] : stops).flatMap((stop) => {
    const line = { url: stop.url, title: isSmall ? '' : stop.stopName };
    return stop.rows.length > 0
      ? stop.rows.map((row) => ({ ...line, row }))
      : [{ ...line, message: stop.emptyText }];
  });
}

/** Returns how many times a row shows in a widget of `width` points, leaving room for its headsign. */
export const getWidgetTimeCount = (width) => (width < 320 ? 2 : 3);

/** Returns a line's text for the screen reader. */
export function describeWidgetLine({ title, row, message }) {
  const detail = row ? `${row.badge.text} to ${row.headsign}, ${row.times.join(', ')}` : message;
  return title ? `${title}. ${detail}` : detail;
}
