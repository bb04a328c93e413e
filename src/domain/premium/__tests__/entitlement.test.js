import { describeSubscription, formatOfferPrice, isEntitledToPremium } from '../entitlement.js';
import { typedRecoveryCodeSchema } from '../recoveryCode.js';

const PREMIUM = { tier: 'premium', willRenew: true, expiresAt: '2027-02-10T14:00:00.000Z' };

test.each([
  ['before its expiry', '2027-02-01T00:00:00Z', true],
  ['until three days after its expiry', '2027-02-13T13:59:59Z', true],
  ['no longer', '2027-02-13T14:00:00Z', false],
])('a confirmed tier holds %s', (_name, now, expected) => {
  expect(isEntitledToPremium(PREMIUM, Date.parse(now))).toBe(expected);
});

test('a lapse that the server reported has no grace period', () => {
  expect(isEntitledToPremium({ ...PREMIUM, tier: 'free' }, Date.parse('2027-02-01'))).toBe(false);
});

test.each([
  ['Renews Feb 10, 2027', {}, '2027-02-01'],
  ['Ends Feb 10, 2027', { willRenew: false }, '2027-02-01'],
  ['On until Feb 13, 2027 while we check your renewal', {}, '2027-02-11'],
  ['Paused until we can confirm your renewal', {}, '2027-02-14'],
  ['Your subscription has ended', { tier: 'free' }, '2027-02-11'],
])('a subscription is described as "%s"', (expected, overrides, now) => {
  expect(describeSubscription({ ...PREMIUM, ...overrides }, Date.parse(now))).toBe(expected);
});

test.each([
  [1, '$2.99 a month'],
  [3, '$2.99 every 3 months'],
])('a price for %i month(s) reads "%s"', (count, expected) => {
  expect(formatOfferPrice({ price: '$2.99', period: { count, unit: 'month' } })).toBe(expected);
});

test('a typed recovery code loses its case and separators', () => {
  expect(typedRecoveryCodeSchema.parse(' 7k2m–9qx4 h3tv-b8nd\n')).toBe('7K2M9QX4H3TVB8ND');
});

test('a recovery code of the wrong length is refused with its length', () => {
  expect(typedRecoveryCodeSchema.safeParse('7K2M-9QX').error.issues[0].message).toBe(
    'A recovery code has 16 letters and numbers. You entered 7.',
  );
});
