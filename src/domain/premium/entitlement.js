import { z } from 'zod';
import { DAY_MS } from '../../config/constants.js';
import { formatDate } from '../../utils/chicagoTime.js';
import { formatCount } from '../../utils/text.js';

/** The server's Entitlement without its customerCode, which is kept in secure storage. */
export const entitlementSchema = z.object({
  tier: z.enum(['free', 'premium']),
  store: z.enum(['appStore', 'googlePlay']).nullable(),
  willRenew: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  lastVerifiedAt: z.iso.datetime().nullable(),
});

/** A renewal cannot be confirmed offline, so a confirmed tier outlasts expiresAt by this long. */
const OFFLINE_GRACE_MS = 3 * DAY_MS;

export function isEntitledToPremium({ tier, expiresAt }, now) {
  return tier === 'premium' && now < Date.parse(expiresAt) + OFFLINE_GRACE_MS;
}

/** A status check can end after a purchase that began later. Its lapse must not undo that purchase. */
export function isOutdatedLapse(answer, entitlement) {
  return (
    answer.tier === 'free' &&
    Date.parse(answer.lastVerifiedAt) < Date.parse(entitlement.lastVerifiedAt)
  );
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
  const { tier, willRenew, expiresAt } = entitlement;
  if (tier === 'free') return expiresAt === null ? 'none' : 'lapsed';
  if (!isEntitledToPremium(entitlement, now)) return 'unconfirmed';
  if (now >= Date.parse(expiresAt)) return 'grace';
  return willRenew ? 'renewing' : 'ending';
}

export function describeSubscription(entitlement, now) {
  const { expiresAt } = entitlement;
  switch (getSubscriptionState(entitlement, now)) {
    case 'renewing':
      return `Renews ${formatDate(expiresAt)}`;
    case 'ending':
      return `Ends ${formatDate(expiresAt)}`;
    case 'grace':
      return `On until ${formatDate(Date.parse(expiresAt) + OFFLINE_GRACE_MS)} while we check your renewal`;
    case 'unconfirmed':
      return 'Paused until we can confirm your renewal';
    case 'lapsed':
      return 'Your subscription has ended';
    default:
      return 'Alarms, widgets, trip sharing and more';
  }
}

/** "$2.99 a month", "$7.99 every 3 months" */
export function formatOfferPrice({ price, period: { count, unit } }) {
  return count === 1 ? `${price} a ${unit}` : `${price} every ${formatCount(count, unit)}`;
}
