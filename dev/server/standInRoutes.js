import express from 'express';

import { HttpError } from '../../server/errors.js';
import { createStandInRecords } from './standInRecords.js';

const EMPTY_RECORDS = { trips: [], alerts: [] };

const FAILURES = {
  rateLimited() {
    throw new HttpError(429, 'rate_limited', 'apiMode is "rateLimited"');
  },
  serverError() {
    throw new HttpError(500, 'internal_error', 'apiMode is "serverError"');
  },
  unreachable: (request) => request.socket.destroy(),
};

function createRecordRoutes({ clock, getRecords }) {
  const router = express.Router();

  function findTrip(tripId) {
    const trip = getRecords().trips.find((candidate) => candidate.tripId === tripId);
    if (!trip) throw new HttpError(404, 'trip_not_found', 'tripId is not a stand-in trip');
    return trip;
  }

  router.get('/v1/departures', (request, response) => {
    const stopIds = String(request.query.stopIds).split(',');
    const generatedAt = new Date(clock.now()).toISOString();
    const feedStatus = { status: 'live', updatedAt: generatedAt, hasTimetable: true };
    response.json({
      generatedAt,
      departures: getRecords()
        .trips.flatMap((trip) => trip.departures)
        .filter(({ stopId }) => stopIds.includes(stopId))
        .sort((a, b) =>
          (a.predictedAt ?? a.scheduledAt).localeCompare(b.predictedAt ?? b.scheduledAt),
        ),
      nextDepartures: [],
      unknownStopIds: [],
      feedStatuses: { cta: feedStatus, metra: feedStatus },
    });
  });
  router.get('/v1/trips/:tripId/stop-times', (request, response) => {
    const { stopTimes, routeId, updatedAt } = findTrip(request.params.tripId);
    response.json({ stopTimes, routeId, updatedAt, cancelled: false, encodedPolyline: null });
  });
  router.get('/v1/trips/:tripId/vehicle', (request, response) =>
    response.json({ vehicle: findTrip(request.params.tripId).vehicle }),
  );
  router.get('/v1/alerts', (_request, response) =>
    response.json({ alerts: getRecords().alerts, feedStatuses: { cta: 'live', metra: 'live' } }),
  );
  return router;
}

/** Answers in the server's place while the scenario's `apiMode` is not "server". */
export function createStandInRoutes({ clock, scenario }) {
  const handlers = {
    ...FAILURES,
    fixed: createRecordRoutes({ clock, getRecords: () => createStandInRecords(clock.now()) }),
    empty: createRecordRoutes({ clock, getRecords: () => EMPTY_RECORDS }),
  };

  return (request, response, next) => {
    const handler = handlers[scenario.getState().apiMode];
    return handler && request.path.startsWith('/v1/') ? handler(request, response, next) : next();
  };
}
