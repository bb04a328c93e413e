import { isOutage, isSystemWide } from '../../domain/alerts/alerts.js';
import { findStepFreeAlternatives } from '../../domain/stops/stepFree.js';
import { useElevatorOutages } from '../../hooks/alerts/useAlerts.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import Card from '../common/Card.js';
import Footnote from '../common/Footnote.js';
import ListRow from '../common/ListRow.js';
import RouteBadge from '../common/RouteBadge.js';
import SectionLabel from '../common/SectionLabel.js';
import StopLinks from './StopLinks.js';

const SYSTEM_NAMES = { bus: 'All CTA buses', rail: 'All L lines', commuter: 'All Metra lines' };

const getSystemNames = ({ modes }) => modes?.map((mode) => SYSTEM_NAMES[mode]) ?? ['All routes'];

/** The routes and stops that an alert names and, for an outage, the stations to use instead. */
const AffectedServices = ({ alert }) => {
  const catalog = useStopCatalog();
  const outages = useElevatorOutages();
  const routes = alert.routeIds.map(catalog.getRoute);
  const systemNames = isSystemWide(alert) ? getSystemNames(alert) : [];
  const stops = alert.stopIds.flatMap((stopId) => catalog.getStop(stopId) ?? []);
  const alternatives = isOutage(alert)
    ? [...new Set(stops.flatMap((stop) => findStepFreeAlternatives({ catalog, stop, outages })))]
    : [];

  return (
    <>
      {routes.length + systemNames.length > 0 && (
        <>
          <SectionLabel>Affected routes</SectionLabel>
          <Card isList>
            {routes.map((route) => (
              <ListRow
                key={route.id}
                leading={<RouteBadge route={route} />}
                title={route.longName}
              />
            ))}
            {systemNames.map((name) => (
              <ListRow key={name} title={name} />
            ))}
          </Card>
        </>
      )}
      <StopLinks title="Affected stops" stops={stops} />
      {stops.length < alert.stopIds.length && (
        <Footnote>This alert names a stop that isn’t in the app’s stop list.</Footnote>
      )}
      <StopLinks title="Nearest working stations" stops={alternatives} />
    </>
  );
};

export default AffectedServices;
