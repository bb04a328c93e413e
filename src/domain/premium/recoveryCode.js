import { z } from 'zod';

const RECOVERY_CODE_LENGTH = 16;

/** Typed input, without its separators. The server resolves look-alike characters. */
export const typedRecoveryCodeSchema = z
  .string()
  .transform((input) => input.toUpperCase().replace(/[^0-9A-Z]/g, ''))
  .refine((code) => code.length === RECOVERY_CODE_LENGTH, {
    error: ({ input }) =>
      `A recovery code has ${RECOVERY_CODE_LENGTH} letters and numbers. You entered ${input.length}.`,
  });

/** Returns the groups of four characters in which a code is shown and spoken. */
export const splitRecoveryCode = (code) => code.match(/.{1,4}/g);
