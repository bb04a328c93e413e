import { startDevServer } from '../../server/startDevServer.js';

export const WEEKDAY_MORNING = Date.parse('2027-01-13T08:12:00-06:00');

export const STOP_IDS = {
  belmont: 'cta:41320',
  fullerton: 'cta:41220',
  clarkAndBelmontSouthbound: 'cta:1298',
  ogilvie: 'metra:OTC',
  unionStation: 'metra:CUS',
};

export const getDelayMinutes = ({ predictedAt, scheduledAt }) =>
  (Date.parse(predictedAt) - Date.parse(scheduledAt)) / 60_000;

/** Starts a dev server on a paused clock, with readers for its API. */
export async function startTestServer(options) {
  const server = await startDevServer({ startsAt: WEEKDAY_MORNING, isPaused: true, ...options });
  const fetchJson = async (path) => (await fetch(`${server.url}${path}`)).json();
  const fetchBoard = (stopId) => fetchJson(`/v1/departures?stopIds=${stopId}`);

  async function fetchDepartures(stopId, routeId) {
    const { departures } = await fetchBoard(stopId);
    return departures.filter((departure) => !routeId || departure.routeId === routeId);
  }

  return {
    ...server,
    fetchJson,
    fetchBoard,
    fetchDepartures,
    fetchAlerts: async () => (await fetchJson('/v1/alerts')).alerts,
    fetchStopTimes: async (tripId) => (await fetchJson(`/v1/trips/${tripId}/stop-times`)).stopTimes,
    fetchVehicle: async (tripId) => (await fetchJson(`/v1/trips/${tripId}/vehicle`)).vehicle,
  };
}
