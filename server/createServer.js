import { createApp } from './createApp.js';
import { AGENCIES } from './feeds/agencies.js';
import { createHttpServer } from './httpServer.js';
import { createAgencyFeed } from './live/agencyFeed.js';
import { createAlertService } from './services/alertService.js';
import { createDepartureService } from './services/departureService.js';
import { createHealthService } from './services/healthService.js';
import { createHolidayService } from './services/holidayService.js';
import { createOfflineScheduleService } from './services/offlineScheduleService.js';
import { createPremiumServices } from './services/premiumServices.js';
import { createTripService } from './services/tripService.js';
import { createTimetableStore } from './timetable/timetableStore.js';

/** Composes the server. `storeVerifiers` defaults to the clients of the two app stores. */
export function createServer({ config, clock, logger, storeVerifiers, middleware }) {
  const context = { config, clock, logger };
  const timetableStore = createTimetableStore(context);
  const agencyFeeds = new Map(
    AGENCIES.map((agency) => [agency.id, createAgencyFeed({ ...context, agency, timetableStore })]),
  );
  const tripService = createTripService({ agencyFeeds, clock });
  const alertService = createAlertService({ ...context, timetableStore });
  const premiumServices = createPremiumServices({ ...context, tripService, storeVerifiers });
  const services = {
    entitlementService: premiumServices.entitlementService,
    shareService: premiumServices.shareService,
    telemetryService: premiumServices.telemetryService,
    tripService,
    alertService,
    departureService: createDepartureService({ agencyFeeds, clock }),
    holidayService: createHolidayService({ config, clock, ctaFeed: agencyFeeds.get('cta') }),
    offlineScheduleService: createOfflineScheduleService({ clock, timetableStore }),
    healthService: createHealthService({
      timetableStore,
      agencyFeeds,
      alertService,
      premiumServices,
    }),
  };
  const app = createApp({ ...context, services, middleware });
  const httpServer = createHttpServer(app);
  const liveFeeds = [...agencyFeeds.values(), alertService];

  /** Each agency's polling starts with its own timetable, so a slow download delays only itself. */
  async function startAgency([agencyId, agencyFeed]) {
    await timetableStore.start(agencyId);
    await agencyFeed.start();
  }

  let markReady;
  const ready = new Promise((resolve) => {
    markReady = resolve;
  });

  return {
    app,
    services,
    timetableStore,
    /** Resolves when the first imports and the first polls have ended. */
    ready,

    /** Resolves to `{ port }` once the server listens. The data loads in the background. */
    async start() {
      const address = await httpServer.listen(config);
      const startups = [...agencyFeeds].map(startAgency);
      markReady(Promise.all([...startups, alertService.start(), premiumServices.start()]));
      return address;
    },

    /** Polls every live feed now, whatever its backoff. */
    pollFeeds: () => Promise.all(liveFeeds.map((feed) => feed.poll())),

    async stop() {
      await httpServer.close();
      await Promise.all([...liveFeeds, timetableStore, premiumServices].map((part) => part.stop()));
    },
  };
}
