import express from 'express';
import pino from 'pino';
import request from 'supertest';
import { createErrorHandler } from '../../../middleware/errorHandler.js';
import { createRequirePremium } from '../../../middleware/requirePremium.js';
import { createEntitlementRoutes } from '../../../routes/entitlementRoutes.js';
import { createShareRoutes } from '../../../routes/shareRoutes.js';
import { createTelemetryRoutes } from '../../../routes/telemetryRoutes.js';
import { createPremiumServices } from '../../../services/premiumServices.js';
import { PurchaseRejectedError, StoreUnavailableError } from '../../../stores/storeErrors.js';
import { DAY_MS, MINUTE_MS } from '../../../timetable/serviceDates.js';

export const START_TIME = Date.parse('2027-01-11T14:00:00Z');
export const PAID_PERIOD_MS = 30 * DAY_MS;
export const SHARE = { tripId: 'cta:red-1', alightStopId: 'cta:41450', alightSequence: 7 };

function createClock() {
  let time = START_TIME;
  return {
    now: () => time,
    advance(durationMs) {
      time += durationMs;
    },
  };
}

/** A store whose purchase tokens are the keys of `subscriptions`. */
function createStore() {
  const store = {
    isReachable: true,
    requestCount: 0,
    subscriptions: new Map(),
    setSubscription(reference, overrides) {
      store.subscriptions.set(reference, {
        reference,
        previousReference: null,
        isActive: true,
        willRenew: true,
        expiresAt: new Date(START_TIME + PAID_PERIOD_MS),
        ...overrides,
      });
    },
    async fetchSubscription(reference) {
      store.requestCount++;
      if (!store.isReachable) throw new StoreUnavailableError('it answered with status 500');
      if (!store.subscriptions.has(reference)) throw new PurchaseRejectedError('it is unknown');
      return store.subscriptions.get(reference);
    },
    verifyPurchase: (purchaseToken) => store.fetchSubscription(purchaseToken),
  };
  store.setSubscription('token-1');
  return store;
}

/** Serves SHARE's trip, which reaches the alighting stop 20 minutes after START_TIME. */
function createTripService() {
  const alightStopTime = {
    stopId: SHARE.alightStopId,
    sequence: SHARE.alightSequence,
    scheduledAt: new Date(START_TIME + 20 * MINUTE_MS).toISOString(),
    predictedAt: null,
    passed: false,
  };
  const trip = { stopTimes: [alightStopTime] };
  return { alightStopTime, findTrip: () => trip, getStopTimes: () => trip };
}

/** Returns what replicas have in common, and `startReplica`, which builds one on it. */
export function createCluster({ databaseUrl }) {
  const clock = createClock();
  const store = createStore();
  const tripService = createTripService();
  const logLines = [];
  const replicas = [];

  function startReplica({ storeVerifiers = { googlePlay: store }, ...premiumConfig } = {}) {
    const logger = pino({}, { write: (line) => logLines.push(line) });
    const config = { premium: { databaseUrl, recoveryCodeSecret: 'test', ...premiumConfig } };
    const services = createPremiumServices({ config, clock, logger, tripService, storeVerifiers });
    const app = express()
      .set('trust proxy', 1)
      .use(createEntitlementRoutes(services))
      .use(createShareRoutes({ ...services, requirePremium: createRequirePremium(services) }))
      .use(createTelemetryRoutes(services))
      .use(createErrorHandler({ logger }));
    replicas.push(services);

    const postPurchase = (purchaseToken = 'token-1') =>
      request(app).post('/v1/entitlements').send({ store: 'googlePlay', purchaseToken });
    const sharePath = (code) => `/v1/shares/${encodeURIComponent(code)}`;

    return {
      app,
      services,
      postPurchase,
      subscribe: async (token) => (await postPurchase(token)).body.entitlement.customerCode,
      getEntitlement: (code) =>
        request(app).get('/v1/entitlements/current').auth(code, { type: 'bearer' }),
      postShare: (recoveryCode, share = SHARE) =>
        request(app).post('/v1/shares').auth(recoveryCode, { type: 'bearer' }).send(share),
      getShare: (code) => request(app).get(sharePath(code)),
      deleteShare: ({ code, secret }) =>
        request(app).delete(sharePath(code)).auth(secret, { type: 'bearer' }),
      postTelemetry: (body) => request(app).post('/v1/telemetry').send(body),
    };
  }

  const stop = () => Promise.all(replicas.map((services) => services.stop()));

  return { clock, store, tripService, logLines, startReplica, stop };
}

export const getFailure = ({ status, body }) => ({ status, code: body.error?.code });
