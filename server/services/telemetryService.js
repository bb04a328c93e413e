/** The only events that are stored. A name carries no identifier, stop, route or position. */
export const TELEMETRY_EVENT_NAMES = [
  'app_opened',
  'nearby_viewed',
  'metra_viewed',
  'favorites_viewed',
  'guide_viewed',
  'settings_viewed',
  'search_viewed',
  'stop_detail_viewed',
  'alert_viewed',
  'system_map_viewed',
  'alarms_viewed',
  'shared_trip_viewed',
  'premium_viewed',
  'trip_started',
  'trip_shared',
  'favorite_added',
  'alarm_saved',
  'subscription_started',
  'subscription_restored',
];

export function createTelemetryService({ repository, clock }) {
  return {
    /** Adds a batch of counts, by event name, to today's totals. */
    recordCounts: (counts) => repository.addCounts(new Date(clock.now()), counts),
  };
}
