import { createAlert } from '../../../__tests__/support/records.js';
import { createStopList, STOPS } from '../../../__tests__/support/testNetwork.js';
import { createStopCatalog } from '../../stops/stopCatalog.js';
import { formatSummary, getOutageDetail, summarizeAlert } from '../alertSummary.js';

const catalog = createStopCatalog(createStopList());

const getText = (fields, preferredRouteIds) =>
  formatSummary(
    summarizeAlert(
      createAlert({ header: 'Temporary Reroute', body: '', ...fields }),
      catalog,
      preferredRouteIds,
    ),
  );

test.each([
  [{ header: 'Temporary Reroute at Clark & Addison' }, '22 detour at Clark & Addison'],
  [
    { body: 'Board at Clark/Lake. Rerouted due to paving on Clark at Grace.' },
    '22 detour on Clark at Grace',
  ],
  [
    { body: 'Rerouted due to the city’s long Canal Street rebuilding project.' },
    '22 detour near Canal Street',
  ],
  [
    { body: 'Clark is closed between Oak and Elm. Board at Clark/Lake.' },
    '22 detour between Oak and Elm',
  ],
  [{ body: 'Rerouted due to a parade on Sunday.' }, '22 detour due to a parade on Sunday'],
  [{ body: 'Board at Clark/Lake.' }, '22 detour'],
  [{ header: 'Street festival' }, '22 detour · Street festival'],
])('a detour with %j is "%s"', (fields, expectedText) => {
  expect(getText(fields)).toBe(expectedText);
});

test.each([
  [{ header: 'Delays at Belmont Due to Signal Problems' }, 'Red Line delays at Belmont'],
  [
    { header: 'Delays', body: 'Trains run 5 to 10 minutes late.' },
    'Red Line delays of 5 to 10 min',
  ],
  [
    { header: 'Delays', body: 'Trains are slow near 95th/Dan Ryan today.' },
    'Red Line delays near 95th/Dan Ryan',
  ],
  [{ header: 'Delays', routeIds: [], modes: ['commuter'] }, 'Metra delays'],
  [{ header: 'Delays', routeIds: [] }, 'Systemwide delays'],
])('a delay with %j is "%s"', (fields, expectedText) => {
  expect(getText({ effect: 'delay', routeIds: ['cta:Red'], ...fields })).toBe(expectedText);
});

describe('an alert on many routes', () => {
  const routeIds = ['cta:2', 'cta:6', 'cta:22', 'cta:77'];

  test('names the preferred routes', () => {
    expect(getText({ routeIds }, ['cta:22', 'cta:77', 'cta:Red'])).toBe('22, 77 detour');
  });

  test('names no route when none is preferred', () => {
    expect(getText({ routeIds })).toBe('Multi-route detour');
  });
});

test('an unknown route is named without its agency prefix', () => {
  expect(getText({ routeIds: ['cta:X99'] })).toBe('X99 detour');
});

test.each([
  ['Elevator Status', STOPS.belmont.id, 'Elevator out at Belmont'],
  ['Ramp closed', STOPS.belmont.id, 'Step-free access limited at Belmont'],
  ['Elevator at Madison Out of Service', 'cta:49999', 'Elevator at Madison Out of Service'],
])('the outage "%s" at %s is "%s"', (header, stopId, expectedText) => {
  expect(getText({ effect: 'elevator_outage', header, stopIds: [stopId] })).toBe(expectedText);
});

test('an outage at several stations gives their count', () => {
  const stopIds = [STOPS.belmont.id, STOPS.fullerton.id];

  expect(getText({ effect: 'elevator_outage', header: 'Ramps closed', stopIds })).toBe(
    'Step-free access limited at 2 stations',
  );
});

test.each([
  ['The 95th- bound platform elevator at Grand is out.', 'to the 95th-bound platform'],
  ['The elevator at the Adams-Jackson entrance is out.', 'at the Adams-Jackson entrance'],
  ['The elevator is out. Use the Loop-bound platform.', ''],
])('getOutageDetail of "%s" is "%s"', (body, expectedDetail) => {
  expect(getOutageDetail({ body })).toBe(expectedDetail);
});
