import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createRateLimit } from './middleware/rateLimit.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createRequirePremium } from './middleware/requirePremium.js';
import { createAlertRoutes } from './routes/alertRoutes.js';
import { createDepartureRoutes } from './routes/departureRoutes.js';
import { createEntitlementRoutes } from './routes/entitlementRoutes.js';
import { createHealthRoutes } from './routes/healthRoutes.js';
import { createHolidayRoutes } from './routes/holidayRoutes.js';
import { createOfflineScheduleRoutes } from './routes/offlineScheduleRoutes.js';
import { COMPRESSION_OPTIONS } from './routes/sendGzippedJson.js';
import { createShareRoutes } from './routes/shareRoutes.js';
import { createTelemetryRoutes } from './routes/telemetryRoutes.js';
import { createTripRoutes } from './routes/tripRoutes.js';

/** A cached departures URL would record where a rider was, and every response ages in seconds. */
function forbidCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Builds the Express app. `middleware` is mounted before everything else. */
export function createApp({ config, clock, logger, services, middleware = [] }) {
  const requirePremium = createRequirePremium(services);
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(
    ...middleware,
    createRequestLogger({ logger }),
    helmet(),
    forbidCaching,
    createHealthRoutes(services),
    createRateLimit({ limit: config.rateLimitPerMinute }),
    compression(COMPRESSION_OPTIONS),
    createDepartureRoutes({ ...services, clock }),
    createTripRoutes(services),
    createAlertRoutes(services),
    createHolidayRoutes(services),
    createOfflineScheduleRoutes({ ...services, requirePremium }),
    createEntitlementRoutes(services),
    createShareRoutes({ ...services, requirePremium }),
    createTelemetryRoutes(services),
    rejectUnknownRoute,
    createErrorHandler({ logger }),
  );
  return app;
}
