import Accessibility from 'lucide-react-native/icons/accessibility';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../components/common/Card.js';
import Chip from '../components/common/Chip.js';
import EmptyState from '../components/common/EmptyState.js';
import Screen from '../components/common/Screen.js';
import LineStationRow from '../components/map/LineStationRow.js';
import { ALL_MODES } from '../config/map.js';
import { isStopShown } from '../domain/map/systemStops.js';
import { useAlerts } from '../hooks/alerts/useAlerts.js';
import { useSystemMap } from '../hooks/map/useSystemOverlays.js';
import { useStopCatalog } from '../hooks/useStopCatalog.js';

/** The stations of one L or Metra line, in travel order. */
const LineStationsScreen = ({ route: { params } }) => {
  const catalog = useStopCatalog();
  const line = useSystemMap().railLines.find(({ routeId }) => routeId === params.routeId);
  const [isStepFreeOnly, setIsStepFreeOnly] = useState(Boolean(params.isStepFreeOnly));
  const stations = line.stationIds
    .flatMap((stopId) => catalog.getStop(stopId) ?? [])
    .filter((station) => isStopShown(station, { modes: ALL_MODES, isStepFreeOnly }));
  useAlerts();

  return (
    <Screen title={catalog.getRoute(line.routeId).longName}>
      <Chip
        text="Step-free"
        icon={Accessibility}
        isSelected={isStepFreeOnly}
        onPress={() => setIsStepFreeOnly(!isStepFreeOnly)}
        style={styles.filter}
      />
      {stations.length > 0 ? (
        <Card isList>
          {stations.map((station) => (
            <LineStationRow key={station.id} station={station} routeId={line.routeId} />
          ))}
        </Card>
      ) : (
        <EmptyState
          icon={Accessibility}
          title="No step-free stations on this line"
          actions={[{ label: 'Show all stations', onPress: () => setIsStepFreeOnly(false) }]}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filter: { alignSelf: 'flex-start' },
});

export default LineStationsScreen;
