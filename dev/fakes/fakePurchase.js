const TOKEN_PATTERN = /^fake\.(?<subscriptionId>[\w-]+)\.(?<status>active|lapsed)$/;

/**
 * Returns a purchase that only the fake store verifier accepts. The token carries the status, so the
 * fake store on the phone can script a lapse on the dev server.
 */
export function createFakePurchase({ subscriptionId, status = 'active' }) {
  return { store: 'appStore', purchaseToken: `fake.${subscriptionId}.${status}` };
}

/** Returns `{ subscriptionId, status }`, or null for any other token. */
export function parseFakePurchaseToken(purchaseToken) {
  return TOKEN_PATTERN.exec(purchaseToken)?.groups ?? null;
}
