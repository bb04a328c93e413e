/** Returns the request for one of CTA's GTFS-Realtime feeds, or null without a key. */
function getCtaRequest({ ctaRealtimeUrl, ctaApiKey }, feedName) {
  if (!ctaApiKey) return null;
  const url = new URL(`${ctaRealtimeUrl}/${feedName}.pb`);
  url.searchParams.set('key', ctaApiKey);
  return { url: url.href };
}

export const cta = {
  id: 'cta',
  getGtfsSource: (config) => config.ctaGtfsSource,
  getTripUpdatesRequest: (config) => getCtaRequest(config, 'TripUpdates'),
  getPositionsRequest: (config) => getCtaRequest(config, 'VehiclePositions'),
  /** The feed carries every running trip, so one that it lacks may not be running. */
  tracksAllTrips: true,
  correctPredictions() {},
};
