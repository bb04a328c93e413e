import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { getOutageTitle } from '../../domain/alerts/alertSummary.js';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import { getStepFreeText, getStopKind } from '../../domain/stops/stopText.js';
import { useElevatorOutages } from '../../hooks/alerts/useAlerts.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import StopFacts from '../board/StopFacts.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';
import RouteBadgeList from '../common/RouteBadgeList.js';
import Touchable from '../common/Touchable.js';

/** A station in the list of the line `routeId`, with the other lines that stop there. */
const LineStationRow = ({ station, routeId }) => {
  const navigation = useNavigation();
  const { getRoute } = useStopCatalog();
  const outage = useElevatorOutages().get(station.id)?.[0];
  const otherRouteIds = station.routeIds.filter((id) => id !== routeId);
  const label = [
    station.name,
    getStopKind(station),
    outage ? getOutageTitle(outage) : getStepFreeText(station),
    otherRouteIds.length > 0 &&
      `also ${otherRouteIds.map(getRoute).map(getSpokenRouteName).join(', ')}`,
  ];
  const params = { stopId: station.id };

  return (
    <View style={styles.row}>
      <Touchable
        label={label.filter(Boolean).join(', ')}
        onPress={() => navigation.push('StopDetail', params)}
        style={styles.details}
      >
        <AppText variant="row">{station.name}</AppText>
        <StopFacts stop={station} />
        {otherRouteIds.length > 0 && <RouteBadgeList routeIds={otherRouteIds} />}
      </Touchable>
      <IconButton
        icon={MapPin}
        color="primary"
        variant="plain"
        label={`Show ${station.name} on the map`}
        onPress={() => navigation.popTo('SystemMap', params)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  details: { flex: 1, gap: SPACING.xxs, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
});

export default LineStationRow;
