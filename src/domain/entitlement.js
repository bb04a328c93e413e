import { DAY_MS } from '../config/constants.js';

/** A renewal cannot be confirmed offline, so a confirmed tier outlasts expiresAt by this long. */
export const OFFLINE_GRACE_MS = 3 * DAY_MS;

export function isEntitledToPremium({ tier, expiresAt }, now) {
  return tier === 'premium' && now < Date.parse(expiresAt) + OFFLINE_GRACE_MS;
}

/**
 * Returns the state of a subscription, for display:
 * - none: this phone has never had one
 * - renewing, ending: within the paid period, with renewal on or off
 * - grace: past the paid period, and the server has not answered since
 * - unconfirmed: the same, past the grace period too
 * - lapsed: the server reported its end
 */
export function getSubscriptionState(entitlement, now) {
  const { tier, willRenew, expiresAt, lastVerifiedAt } = entitlement;
  if (lastVerifiedAt === null) return 'none';
  if (tier === 'free') return 'lapsed';
  if (!isEntitledToPremium(entitlement, now)) return 'unconfirmed';
  if (now >= Date.parse(expiresAt)) return 'grace';
  return willRenew ? 'renewing' : 'ending';
}
