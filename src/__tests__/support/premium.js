import { entitlementConfirmed } from '../../store/premium/entitlementSlice.js';

export const PREMIUM_ACTION = entitlementConfirmed({
  tier: 'premium',
  expiresAt: '2099-01-01T00:00:00.000Z',
});
