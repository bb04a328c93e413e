import { useNavigation } from '@react-navigation/native';
import { isOutage } from '../../domain/alerts/alerts.js';
import { formatSummary, summarizeAlert } from '../../domain/alerts/alertSummary.js';
import { getExcerpt } from '../../domain/alerts/alertText.js';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';
import RouteBadgeList from '../common/RouteBadgeList.js';
import { ALERT_EFFECTS } from './alertEffects.js';

const EXCERPT_LINE_COUNT = 2;

/** An alert in a list; a tap opens the full notice. */
const AlertRow = ({ alert }) => {
  const navigation = useNavigation();
  const catalog = useStopCatalog();
  const { isLargeText } = useTheme();
  const { icon, tone } = ALERT_EFFECTS[alert.effect];
  const title = formatSummary(summarizeAlert(alert, catalog));
  const excerpt = getExcerpt(alert.body);
  // The station's lines tell apart stations of the same name.
  const routeIds = isOutage(alert)
    ? (catalog.getStop(alert.stopIds[0])?.routeIds ?? [])
    : alert.routeIds;
  const routeNames = routeIds.map((routeId) => getSpokenRouteName(catalog.getRoute(routeId)));

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      // At large sizes, a name such as "Chicago/Halsted" needs the chevron's width.
      trailing={isLargeText ? false : undefined}
      label={[title, ...routeNames].join(', ')}
      onPress={() => navigation.push('AlertDetail', { alertId: alert.id })}
    >
      {Boolean(excerpt) && (
        <AppText variant="secondary" color="secondaryText" numberOfLines={EXCERPT_LINE_COUNT}>
          {excerpt}
        </AppText>
      )}
      {routeIds.length > 0 && <RouteBadgeList routeIds={routeIds} />}
    </ListRow>
  );
};

export default AlertRow;
