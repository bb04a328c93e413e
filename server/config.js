import path from 'node:path';
import { z } from 'zod';
import { premiumEnvShape, toPremiumConfig } from './services/premiumConfig.js';

/** The days of the last published holiday bus schedule. */
const DEFAULT_HOLIDAY_BUS_DATES = [
  '2026-11-24,2026-11-25,2026-11-27,2026-11-28,2026-11-29',
  '2026-12-01,2026-12-02,2026-12-03,2026-12-04,2026-12-05',
  '2026-12-08,2026-12-09,2026-12-10,2026-12-11,2026-12-12',
  '2026-12-15,2026-12-16,2026-12-17,2026-12-18,2026-12-19,2026-12-21',
].join(',');

const httpUrl = z.url({ protocol: /^https?$/ });
const baseUrl = httpUrl.transform((url) => url.replace(/\/+$/, ''));
const wholeNumber = z.coerce.number().int().nonnegative();
const splitOn = (separator) =>
  z.string().transform((text) => text.split(separator).map((part) => part.trim()));

/** Parses a duration in seconds, of at most a day, to milliseconds. */
const seconds = (defaultSeconds) =>
  z.coerce
    .number()
    .positive()
    .max(86_400)
    .default(defaultSeconds)
    .transform((value) => value * 1000);

const envSchema = z
  .object({
    NODE_ENV: z.string().optional(),
    PORT: wholeNumber.max(65_535).default(3000),
    HOST: z.string().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    RATE_LIMIT_PER_MINUTE: wholeNumber.positive().default(6000),
    TRUST_PROXY: wholeNumber.optional(),
    CACHE_DIRECTORY: z.string().default('.cache'),
    CTA_GTFS_SOURCE: z
      .string()
      .default('https://www.transitchicago.com/downloads/sch_data/google_transit.zip'),
    METRA_GTFS_SOURCE: z.string().default('https://schedules.metrarail.com/gtfs/schedule.zip'),
    CTA_REALTIME_URL: baseUrl.default('https://transitdata.transitchicago.com/GtfsRealtime'),
    METRA_REALTIME_URL: baseUrl.default('https://gtfspublic.metrarr.com/gtfs/public'),
    CTA_ALERTS_URL: httpUrl.default(
      'https://www.transitchicago.com/api/1.0/alerts.aspx?outputType=JSON',
    ),
    CTA_API_KEY: z.string().optional(),
    // fetch would quote an invalid header value, and so the token, in its error message.
    METRA_API_TOKEN: z
      .string()
      .regex(/^[!-~]+$/, 'expected printable ASCII with no spaces')
      .optional(),
    REALTIME_POLL_SECONDS: seconds(20),
    ALERTS_POLL_SECONDS: seconds(60),
    UPSTREAM_TIMEOUT_SECONDS: seconds(10),
    TIMETABLE_REFRESH_SECONDS: seconds(900),
    HOLIDAY_TRAIN_RUN: z.string().default('1225'),
    HOLIDAY_BUS_NUMBER: z.string().default('4374'),
    HOLIDAY_TRAIN_SEASON: splitOn('/')
      .pipe(z.tuple([z.iso.date(), z.iso.date()], 'expected YYYY-MM-DD/YYYY-MM-DD'))
      .prefault('2026-11-27/2026-12-22'),
    HOLIDAY_BUS_DATES: splitOn(',').pipe(z.array(z.iso.date())).prefault(DEFAULT_HOLIDAY_BUS_DATES),
    ...premiumEnvShape,
  })
  .refine((env) => env.NODE_ENV !== 'production' || env.TRUST_PROXY !== undefined, {
    path: ['TRUST_PROXY'],
    error: 'required in production: the number of proxies in front of the server, or 0',
  });

/** Validates environment variables, of which a blank one counts as unset, and names any invalid. */
export function loadConfig(env) {
  const variables = Object.entries(env)
    .map(([name, value]) => [name, String(value ?? '').trim()])
    .filter(([, value]) => value !== '');
  const { data, error } = envSchema.safeParse(Object.fromEntries(variables));
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }

  const [firstDate, lastDate] = data.HOLIDAY_TRAIN_SEASON;
  return {
    port: data.PORT,
    host: data.HOST,
    logLevel: data.LOG_LEVEL,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustProxy: data.TRUST_PROXY ?? 0,
    cacheDirectory: path.resolve(data.CACHE_DIRECTORY),
    ctaGtfsSource: data.CTA_GTFS_SOURCE,
    metraGtfsSource: data.METRA_GTFS_SOURCE,
    ctaRealtimeUrl: data.CTA_REALTIME_URL,
    metraRealtimeUrl: data.METRA_REALTIME_URL,
    ctaAlertsUrl: data.CTA_ALERTS_URL,
    ctaApiKey: data.CTA_API_KEY ?? null,
    metraApiToken: data.METRA_API_TOKEN ?? null,
    realtimePollMs: data.REALTIME_POLL_SECONDS,
    alertsPollMs: data.ALERTS_POLL_SECONDS,
    upstreamTimeoutMs: data.UPSTREAM_TIMEOUT_SECONDS,
    timetableRefreshMs: data.TIMETABLE_REFRESH_SECONDS,
    holidayTrainRun: data.HOLIDAY_TRAIN_RUN,
    holidayBusNumber: data.HOLIDAY_BUS_NUMBER,
    holidayTrainSeason: { firstDate, lastDate },
    holidayBusDates: data.HOLIDAY_BUS_DATES,
    premium: toPremiumConfig(data),
  };
}
