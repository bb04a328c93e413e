import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../config/theme.js';
import { formatCode } from '../../domain/codes.js';
import { getMissLikelihood, needsReplacement } from '../../domain/trip/replacementRide.js';
import { useNow } from '../../hooks/useNow.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { shareTokenChanged } from '../../store/trip/tripSlice.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Connections from './Connections.js';
import MissedRideButton from './MissedRideButton.js';
import { STOP_RAIL_WIDTH } from './StopRail.js';

function toDeparture(
  { tripId, routeId },
  { stopId, sequence, headsign, scheduledAt, predictedAt },
) {
  return {
    tripId,
    routeId,
    stopId,
    sequence,
    headsign,
    scheduledAt,
    predictedAt,
    realtime: predictedAt !== null,
  };
}

/** Below the stops of a trip in progress: the connections, and the ways to change the trip. */
const TripFooter = ({ trip, progress }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const now = useNow();
  const { alightStop, boardStop } = progress;
  const stop = useStopCatalog().getStop(alightStop.stopId);
  if (needsReplacement(progress)) return null;

  return (
    <View style={styles.footer}>
      {stop && !alightStop.skipped && (
        <Connections
          key={stop.id}
          stop={stop}
          routeId={trip.routeId}
          expectedAt={alightStop.expectedAt}
          style={styles.connections}
        />
      )}
      {trip.shareToken !== null && (
        <Notice
          icon={Share}
          title={`Shared as ${formatCode(trip.shareToken)}`}
          message="until this trip ends."
          actions={[{ label: 'Stop sharing', onPress: () => dispatch(shareTokenChanged(null)) }]}
        />
      )}
      {getMissLikelihood(progress, now) === 'possible' && <MissedRideButton route={trip.route} />}
      <Button
        isCompact
        variant="secondary"
        label="Change my stop"
        onPress={() =>
          navigation.navigate('AlightingPicker', { departure: toDeparture(trip, boardStop) })
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  connections: { marginLeft: STOP_RAIL_WIDTH + SPACING.sm, marginBottom: SPACING.md },
});

export default TripFooter;
