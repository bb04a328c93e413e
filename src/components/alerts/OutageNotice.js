import { useNavigation } from '@react-navigation/native';
import { getOutageDetail, getOutageTitle } from '../../domain/alerts/alertSummary.js';
import { findStepFreeAlternatives } from '../../domain/stops/stepFree.js';
import { useElevatorOutages } from '../../hooks/alerts/useAlerts.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import Notice from '../common/Notice.js';
import { ALERT_EFFECTS } from './alertEffects.js';

/**
 * A notice for each elevator outage at `stop`, with the nearest working stations; with routeId, on
 * that line only. isStopNamed is for a screen that is not about the stop.
 */
const OutageNotice = ({ stop, routeId, isStopNamed }) => {
  const navigation = useNavigation();
  const catalog = useStopCatalog();
  const outages = useElevatorOutages();
  if (!outages.has(stop.id)) return null;

  const alternatives = findStepFreeAlternatives({ catalog, stop, outages, routeId });
  const advice =
    alternatives.length > 0
      ? `\nNearest working: ${alternatives.map(({ name }) => name).join(', ')}`
      : '';
  const { icon, tone } = ALERT_EFFECTS.elevator_outage;

  return outages.get(stop.id).map((alert) => {
    const detail = isStopNamed ? `at ${stop.name}` : getOutageDetail(alert) || 'at this station';
    return (
      <Notice
        key={alert.id}
        tone={tone}
        icon={icon}
        title={getOutageTitle(alert)}
        message={`${detail}.${advice}`}
        onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      />
    );
  });
};

export default OutageNotice;
