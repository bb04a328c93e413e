import express from 'express';

const FEED_ROUTES = {
  '/cta/GtfsRealtime/TripUpdates.pb': ['cta', 'tripUpdates'],
  '/cta/GtfsRealtime/VehiclePositions.pb': ['cta', 'vehiclePositions'],
  '/cta/alerts.aspx': ['cta', 'alerts'],
  '/metra/gtfs/public/tripupdates': ['metra', 'tripUpdates'],
  '/metra/gtfs/public/positions': ['metra', 'vehiclePositions'],
  '/metra/gtfs/public/alerts': ['metra', 'alerts'],
};

const CTA_MISSING_KEY_BODY =
  '<?xml version="1.0"?><Error><errCd>100</errCd><errNm>The key is missing.</errNm></Error>';
const ERROR_PAGE = '<!DOCTYPE html><html><body><h1>Down for maintenance</h1></body></html>';

/** Returns the server's environment variables that point each agency at the simulator. */
export const getSimulatorEnv = (simulatorUrl) => ({
  cta: {
    CTA_REALTIME_URL: `${simulatorUrl}/cta/GtfsRealtime`,
    CTA_ALERTS_URL: `${simulatorUrl}/cta/alerts.aspx`,
    CTA_API_KEY: 'simulator-cta-key',
  },
  metra: {
    METRA_REALTIME_URL: `${simulatorUrl}/metra/gtfs/public`,
    METRA_API_TOKEN: 'simulator-metra-token',
  },
});

/** Serves the simulator's feeds at the agencies' paths, with their refusals. */
export function createSimulatorApp(simulator) {
  const app = express();

  // CTA sends its errors with HTTP 200.
  app.use('/cta/GtfsRealtime', (request, response, next) =>
    request.query.key ? next() : response.type('xml').send(CTA_MISSING_KEY_BODY),
  );
  app.use('/metra', (request, response, next) =>
    request.query.api_token || request.get('authorization')
      ? next()
      : response.status(401).json({ message: 'Unauthenticated' }),
  );

  for (const [path, [agencyId, feedName]] of Object.entries(FEED_ROUTES)) {
    app.get(path, (_request, response) => {
      const fault = simulator.findOutage(agencyId)?.fault;
      if (fault === 'serverError') response.sendStatus(500);
      else if (fault === 'errorPage') response.send(ERROR_PAGE);
      else response.send(simulator.buildFeed(agencyId, feedName));
    });
  }
  return app;
}
