import { z } from 'zod';
import { normalizeCode } from '../codes.js';

const RECOVERY_CODE_LENGTH = 16;

export const typedRecoveryCodeSchema = z
  .string()
  .transform(normalizeCode)
  .refine((code) => code.length === RECOVERY_CODE_LENGTH, {
    error: ({ input }) =>
      `A recovery code has ${RECOVERY_CODE_LENGTH} letters and numbers. You entered ${input.length}.`,
  });
