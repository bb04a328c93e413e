import { createCtaAlert, encodeCtaAlerts } from '../../../__tests__/support/alertFeeds.js';
import { ctaAlerts } from '../ctaAlerts.js';

const parseAlert = (fields) => ctaAlerts.parseEntry(createCtaAlert(fields));
const readEntries = (text) => ctaAlerts.readEntries(Buffer.from(text));

test.each([
  ['Planned Reroute', 'detour'],
  ['Planned Work w/Reroute', 'detour'],
  ['Minor Delays / Reroute', 'detour'],
  ['Significant Delays', 'delay'],
  ['Bus Stop Note', 'other'],
  ['An impact not seen before', 'other'],
])('Impact "%s" has the effect %s', (Impact, expectedEffect) => {
  expect(parseAlert({ Impact }).effect).toBe(expectedEffect);
});

test('an elevator outage has its station and none of its lines', () => {
  const alert = parseAlert({ Impact: 'Elevator Status', services: ['RBrn', 'T41480'] });

  expect(alert).toMatchObject({ effect: 'elevator_outage', stopIds: ['cta:41480'], routeIds: [] });
});

test('an elevator that is back in service is not an outage', () => {
  const alert = parseAlert({
    Impact: 'Elevator Status',
    Headline: 'Elevator at Davis Back in Service',
    services: ['T40050'],
  });

  expect(alert.effect).toBe('other');
});

test('Purple Line Express is route P', () => {
  expect(parseAlert({ services: ['RPexp', 'RP'] }).routeIds).toEqual(['cta:P']);
});

test.each([
  ['XBus', ['bus']],
  ['XTrain', ['rail']],
  ['XSystemwide', ['bus', 'rail']],
])('service %s covers the modes %j', (service, expectedModes) => {
  expect(parseAlert({ services: [service] })).toMatchObject({ routeIds: [], modes: expectedModes });
});

test('a time is read as Chicago time', () => {
  expect(parseAlert({ EventStart: '2026-07-04T09:30:00' }).startsAt).toBe(
    Date.parse('2026-07-04T09:30:00-05:00'),
  );
});

test('a date-only end includes that day, when the clocks change too', () => {
  expect(parseAlert({ EventEnd: '2026-11-01' }).endsAt).toBe(
    Date.parse('2026-11-02T00:00:00-06:00'),
  );
});

test('the short description replaces an empty full one', () => {
  expect(parseAlert({ FullDescription: null, ShortDescription: 'Use Clark.' }).body).toBe(
    'Use Clark.',
  );
});

test('a single alert is read as a list of one', () => {
  expect(readEntries(encodeCtaAlerts(createCtaAlert()))).toHaveLength(1);
});

test.each(['25', '50'])('ErrorCode %s means no alerts', (ErrorCode) => {
  expect(readEntries(encodeCtaAlerts(undefined, { ErrorCode }))).toEqual([]);
});

test('a byte order mark is ignored', () => {
  expect(readEntries(`\uFEFF${encodeCtaAlerts([createCtaAlert()])}`)).toHaveLength(1);
});
