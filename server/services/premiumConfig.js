import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const APP_STORE_VARIABLES = ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY'];
const GOOGLE_PLAY_VARIABLES = ['GOOGLE_PLAY_CLIENT_EMAIL', 'GOOGLE_PLAY_PRIVATE_KEY'];

/** A PEM private key. Its line breaks may be written as \n, as in Google's JSON key file. */
const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue({ code: 'custom', message: 'expected a private key in PEM format' });
    return z.NEVER;
  }
});

export const premiumEnvShape = {
  DATABASE_URL: z.string().optional(),
  RECOVERY_CODE_SECRET: z.string().min(32).optional(),
  APP_ID: z.string().default('app.catch312'),
  PREMIUM_PRODUCT_ID: z.string().default('premium_monthly'),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKeySchema.optional(),
  APP_STORE_API_URL: z.url().default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
  GOOGLE_PLAY_CLIENT_EMAIL: z.string().optional(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema.optional(),
  GOOGLE_PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
  GOOGLE_OAUTH_TOKEN_URL: z.url().default('https://oauth2.googleapis.com/token'),
};

/** Returns whether all of `names` are set, and throws when only some are. */
function hasCredentials(env, names) {
  const missingNames = names.filter((name) => !env[name]);
  if (missingNames.length === names.length) return false;
  if (missingNames.length === 0) return true;
  throw new Error(`${names.join(', ')} must be set together; missing: ${missingNames.join(', ')}`);
}

/** Converts variables parsed with `premiumEnvShape` to `config.premium`. */
export function toPremiumConfig(env) {
  const appStore = {
    issuerId: env.APP_STORE_ISSUER_ID,
    keyId: env.APP_STORE_KEY_ID,
    privateKey: env.APP_STORE_PRIVATE_KEY,
    baseUrls: { Production: env.APP_STORE_API_URL, Sandbox: env.APP_STORE_SANDBOX_API_URL },
  };
  const googlePlay = {
    clientEmail: env.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: env.GOOGLE_PLAY_PRIVATE_KEY,
    apiUrl: env.GOOGLE_PLAY_API_URL,
    tokenUrl: env.GOOGLE_OAUTH_TOKEN_URL,
  };
  return {
    databaseUrl: env.DATABASE_URL ?? null,
    recoveryCodeSecret: env.RECOVERY_CODE_SECRET ?? null,
    appId: env.APP_ID,
    productId: env.PREMIUM_PRODUCT_ID,
    appStore: hasCredentials(env, APP_STORE_VARIABLES) ? appStore : null,
    googlePlay: hasCredentials(env, GOOGLE_PLAY_VARIABLES) ? googlePlay : null,
  };
}
