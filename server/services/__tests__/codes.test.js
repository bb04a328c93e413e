import { deriveRecoveryCode, normalizeCode } from '../codes.js';

const SUBSCRIPTION = { store: 'appStore', originalReference: 'Production:1' };

test.each([
  ['lower case', 'ab01cd23'],
  ['spaces and dashes', ' AB01 – CD-23\n'],
  ['O for 0 and I for 1', 'ABOICD23'],
  ['l for 1', 'AB0lCD23'],
])('a code typed with %s is normalized', (_name, input) => {
  expect(normalizeCode(input)).toBe('AB01CD23');
});

test('a V that was read as U is normalized', () => {
  expect(normalizeCode('h3tu')).toBe('H3TV');
});

test('a recovery code depends on the secret', () => {
  expect(deriveRecoveryCode('one', SUBSCRIPTION)).not.toBe(deriveRecoveryCode('two', SUBSCRIPTION));
});

test('the derivation is stable, because riders hold codes from earlier releases', () => {
  expect(deriveRecoveryCode('secret', SUBSCRIPTION)).toBe('EWK8ZE8M8HPE2WRX');
});
