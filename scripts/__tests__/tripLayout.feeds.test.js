import path from 'node:path';
import { importTimetable } from '../../server/timetable/importTimetable.js';
import { getPathPosition } from '../../src/domain/map/path.js';
import { layOutTrip } from '../../src/domain/map/tripGeometry.js';
import { getDistanceMeters } from '../../src/utils/geometry.js';

test.each([
  ['cta', 'rail-2026-12.zip'],
  ['cta', 'bus-route-50-2026-09.zip'],
  ['metra', 'schedule-2026-12.zip'],
])('the trip map finds every stop of %s/%s on its shape, in order', async (agencyId, fileName) => {
  const zipPath = path.join(process.env.FEED_DATA_DIRECTORY, 'gtfs', agencyId, fileName);
  const timetable = await importTimetable({ agencyId, zipPath });

  const misplacedStops = timetable.patterns.flatMap(({ shapeIds, stopIds }) => {
    const stops = stopIds.map(timetable.getStop);
    const layout = layOutTrip(timetable.getShape(shapeIds[0]), stops);
    return stops.filter(
      (stop, index) =>
        getDistanceMeters(stop, getPathPosition(layout.path, layout.stops[index].distance)) > 250,
    );
  });

  expect(misplacedStops).toEqual([]);
});
