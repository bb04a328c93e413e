import { z } from 'zod';

export const instantSchema = z.iso.datetime();

export const vehiclePositionSchema = z.object({
  vehicleId: z.string().nullable(),
  tripId: z.string(),
  lat: z.number(),
  lon: z.number(),
  bearing: z.number().nullable(),
  updatedAt: instantSchema,
});

/** An array schema that omits invalid items, so that one damaged record costs no other. */
export function createLenientArraySchema(itemSchema) {
  return z
    .array(itemSchema.catch(null))
    .transform((items) => items.filter((item) => item !== null));
}
