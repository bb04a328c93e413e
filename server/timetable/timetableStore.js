import { AGENCIES } from '../feeds/agencies.js';
import { createAgencyTimetable } from './agencyTimetable.js';

/** Holds both agencies' timetables. One agency's failure leaves the other untouched. */
export function createTimetableStore({ config, clock, logger }) {
  const timetables = new Map(
    AGENCIES.map(({ id, getGtfsSource }) => [
      id,
      createAgencyTimetable({ agencyId: id, source: getGtfsSource(config), config, clock, logger }),
    ]),
  );
  const runOnAll = (run) => Promise.all(Array.from(timetables.values(), run));
  const startedAgencyIds = new Set();

  return {
    /** Resolves when the agency's first import has ended, in success or failure. */
    async start(agencyId) {
      await timetables.get(agencyId).start();
      startedAgencyIds.add(agencyId);
    },
    stop: () => runOnAll((timetable) => timetable.stop()),
    /** Checks both sources for a new version now. */
    refresh: () => runOnAll((timetable) => timetable.refresh()),
    /** Checks one source in the background, unless it was checked recently. */
    requestRefresh: (agencyId) => timetables.get(agencyId).requestRefresh(),
    /** Returns the agency's timetable, or null. A later call can return a newer version. */
    getTimetable: (agencyId) => timetables.get(agencyId).getTimetable(),
    isReady: () =>
      startedAgencyIds.size === timetables.size &&
      [...timetables.values()].some(({ getTimetable }) => getTimetable()),
    getHealth: (agencyId) => timetables.get(agencyId).getHealth(),
  };
}
