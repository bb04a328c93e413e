import { createAttemptRepository } from '../db/attemptRepository.js';
import { createDatabase } from '../db/database.js';
import { createEntitlementRepository } from '../db/entitlementRepository.js';
import { createShareRepository } from '../db/shareRepository.js';
import { createTelemetryRepository } from '../db/telemetryRepository.js';
import { createStoreVerifiers } from '../stores/createStoreVerifiers.js';
import { createAttemptLimiter } from './attemptLimiter.js';
import { createEntitlementService } from './entitlementService.js';
import { createShareService } from './shareService.js';
import { createTelemetryService } from './telemetryService.js';

const CLEANUP_INTERVAL_MS = 30_000;

/** Composes the services that depend on PostgreSQL. */
export function createPremiumServices({
  config,
  clock,
  logger,
  tripService,
  storeVerifiers = createStoreVerifiers(config.premium, clock),
}) {
  const { databaseUrl, recoveryCodeSecret: secret } = config.premium;
  const database = createDatabase({ databaseUrl, logger });
  const attemptLimiter = createAttemptLimiter({
    repository: createAttemptRepository(database),
    secret,
    clock,
  });
  const entitlementService = createEntitlementService({
    repository: createEntitlementRepository(database),
    storeVerifiers,
    attemptLimiter,
    secret,
    clock,
    logger,
  });
  const shareService = createShareService({
    repository: createShareRepository(database),
    tripService,
    attemptLimiter,
    clock,
  });
  const telemetryService = createTelemetryService({
    repository: createTelemetryRepository(database),
    clock,
  });
  let cleanupTimer;

  /** Runs on every replica. Its queries also keep the database state in /health current. */
  async function deleteExpiredRows() {
    try {
      await attemptLimiter.deleteExpiredFailures();
      await shareService.deleteEndedShares();
    } catch (error) {
      // The database logs its own outages.
      if (error.code !== 'database_unavailable')
        logger.error({ stack: error.stack }, 'Cleanup failed');
    }
  }

  return {
    entitlementService,
    shareService,
    telemetryService,
    deleteExpiredRows,
    getHealth: () => ({ database: database.getState() }),

    async start() {
      cleanupTimer = setInterval(deleteExpiredRows, CLEANUP_INTERVAL_MS);
      await deleteExpiredRows();
    },

    async stop() {
      clearInterval(cleanupTimer);
      await database.close();
    },
  };
}
