import { createHash, createHmac, randomBytes } from 'node:crypto';

/** Crockford's base32 omits I, L, O and U, so a code survives being read aloud or copied by hand. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Each character carries 5 bits: 80 bits for a recovery code, 40 for a share code. */
const RECOVERY_CODE_LENGTH = 16;
const SHARE_CODE_LENGTH = 8;

const toCode = (bytes) => Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');

/** Returns typed input as a canonical code: upper case, no separators, look-alikes resolved. */
export function normalizeCode(input) {
  return input
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
}

/** Returns the same code for the same subscription, so a retry or a reinstall loses nothing. */
export function deriveRecoveryCode(secret, { store, originalReference }) {
  const digest = createHmac('sha256', secret).update(`${store}:${originalReference}`).digest();
  return toCode(digest.subarray(0, RECOVERY_CODE_LENGTH));
}

export function generateShareCode() {
  return toCode(randomBytes(SHARE_CODE_LENGTH));
}

/** Codes and secrets are random, not chosen by people, so a fast unsalted hash is sufficient. */
export function hashCredential(credential) {
  return createHash('sha256').update(credential).digest();
}
