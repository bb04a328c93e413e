import { HOUR_MS, MINUTE_MS } from '../../config/constants.js';
import { createDeparture, START_TIME } from './records.js';
import { createDeparturesHandler } from './testApi.js';
import { STOPS } from './testNetwork.js';

export const allowNotifications = (services) =>
  services.notifications.state.set({ permission: 'granted' });

/** A weekday alarm 10 minutes before the 8:40 Red Line train from Belmont. */
export const createAlarm = (fields) => ({
  id: 'alarm-1',
  stopId: STOPS.belmont.id,
  routeId: 'cta:Red',
  headsign: '95th/Dan Ryan',
  departureTime: '08:40',
  leadMinutes: 10,
  weekdays: [1, 2, 3, 4, 5],
  date: null,
  enabled: true,
  ...fields,
});

const HEADWAY_MS = 20 * MINUTE_MS;

/**
 * Returns a departures handler with the server's 60 minute window, for a Belmont train on the hour
 * and every 20 minutes. changesByTime maps a scheduled ISO time to that departure's live fields.
 */
export const createTimetableHandler =
  (changesByTime = {}) =>
  (request) => {
    const from = request.params.startTime ? Date.parse(request.params.startTime) : Date.now();
    const firstTime = from - (from % HEADWAY_MS) - HOUR_MS;
    const departures = Array.from({ length: 9 }, (_, index) => {
      const inMinutes = (firstTime + index * HEADWAY_MS - START_TIME) / MINUTE_MS;
      const departure = createDeparture({ inMinutes, realtime: false });
      return { ...departure, ...changesByTime[departure.scheduledAt] };
    }).filter(({ predictedAt, scheduledAt }) => {
      const time = Date.parse(predictedAt ?? scheduledAt);
      return time >= from && time <= from + HOUR_MS;
    });
    return createDeparturesHandler(departures)(request);
  };

/** Returns createTimetableHandler's handler for a timetable that ends at expiresAt (epoch ms). */
export const createEndingTimetableHandler = (expiresAt) => (request) => {
  if (!(Date.parse(request.params.startTime) >= expiresAt))
    return createTimetableHandler()(request);
  const response = createDeparturesHandler([])(request);
  const cta = { ...response.feedStatuses.cta, hasTimetable: false };
  return { ...response, feedStatuses: { ...response.feedStatuses, cta } };
};
