import { z } from 'zod';
import { instantSchema, vehiclePositionSchema } from '../schemas.js';

const stopTimesSchema = z
  .array(
    z.object({
      stopId: z.string(),
      stopName: z.string(),
      sequence: z.number(),
      headsign: z.string(),
      scheduledAt: instantSchema,
      predictedAt: instantSchema.nullable(),
      passed: z.boolean(),
      skipped: z.boolean(),
      canAlight: z.boolean(),
    }),
  )
  .min(2);

export const stopTimesResponseSchema = z.object({
  stopTimes: stopTimesSchema,
  routeId: z.string(),
  cancelled: z.boolean(),
  updatedAt: instantSchema.nullable(),
  encodedPolyline: z.string().nullable(),
});

export const vehicleResponseSchema = z.object({ vehicle: vehiclePositionSchema.nullable() });

export const followedTripSchema = z
  .object({
    tripId: z.string(),
    routeId: z.string(),
    route: z.object({
      id: z.string(),
      shortName: z.string(),
      longName: z.string(),
      mode: z.enum(['bus', 'rail', 'commuter']),
      color: z.string(),
    }),
    boardStopId: z.string(),
    boardSequence: z.number(),
    alightStopId: z.string(),
    alightSequence: z.number(),
    startedAt: instantSchema,
    finishedAt: instantSchema.nullable(),
    state: z.enum(['active', 'arrived', 'ended', 'lost']),
    alertBeforeStops: z.int().positive(),
    shareToken: z.string().nullable(),
    stopTimes: stopTimesSchema,
    encodedPolyline: z.string().nullable(),
    vehicle: vehiclePositionSchema.nullable(),
    cancelled: z.boolean(),
    isUnlisted: z.boolean(),
    passedSequence: z.number(),
    liveAt: instantSchema.nullable(),
    fetchedAt: instantSchema,
  })
  .refine(
    ({ stopTimes, boardSequence, alightSequence }) =>
      [boardSequence, alightSequence].every((sequence) =>
        stopTimes.some((stopTime) => stopTime.sequence === sequence),
      ),
    'stopTimes must contain boardSequence and alightSequence',
  );
