import { buildCtaAlerts } from './ctaAlerts.js';
import { buildCtaTripUpdates, buildCtaVehiclePositions } from './ctaRealtime.js';
import { buildMetraAlerts } from './metraAlerts.js';
import { buildMetraTripUpdates, buildMetraVehiclePositions } from './metraRealtime.js';
import { listNotices } from './notices.js';
import { createScenario } from './scenario.js';
import { simulateTrips } from './simulateTrips.js';

const FEED_BUILDERS = {
  cta: {
    tripUpdates: buildCtaTripUpdates,
    vehiclePositions: buildCtaVehiclePositions,
    alerts: buildCtaAlerts,
  },
  metra: {
    tripUpdates: buildMetraTripUpdates,
    vehiclePositions: buildMetraVehiclePositions,
    alerts: buildMetraAlerts,
  },
};

/**
 * Runs vehicles along the timetables that `getTimetable(agencyId)` returns. Its feeds depend only
 * on the timetable, the clock and the scenario.
 */
export function createAgencySimulator({ getTimetable, clock }) {
  const scenario = createScenario({ clock });

  const findOutage = (agencyId) =>
    scenario
      .getState()
      .events.findLast((event) => event.type === 'feedOutage' && event.agencyId === agencyId);

  /** Returns a response body: a protobuf Buffer, or an object for CTA's alerts. */
  function buildFeed(agencyId, feedName) {
    const outage = findOutage(agencyId);
    const now = outage?.fault === 'frozen' ? outage.startsAt : clock.now();
    const context = { timetable: getTimetable(agencyId), state: scenario.getState(), now };
    const listItems = feedName === 'alerts' ? listNotices : simulateTrips;
    // The server polls for alerts before its first import has ended.
    const items = context.timetable ? listItems(context) : [];
    return FEED_BUILDERS[agencyId][feedName](items, context);
  }

  return { scenario, findOutage, buildFeed };
}
