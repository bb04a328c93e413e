import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useMemo } from 'react';
import { BOARD_REFRESH_MS } from '../../config/constants.js';
import { getExpectedTime, listAllDepartures } from '../../domain/departures.js';
import { getVehicleNoun } from '../../domain/stops/routeNames.js';
import { getReplacementCandidates } from '../../domain/trip/replacementRide.js';
import { usePolledThunk } from '../../hooks/usePolledThunk.js';
import { fetchStopDepartures } from '../../store/boards/departuresApi.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import EmptyState from '../common/EmptyState.js';

/** The Alighting picker's content for a cancelled departure: it offers the next with that headsign. */
const CancelledDeparture = ({ departure, route }) => {
  const navigation = useNavigation();
  const { stopId, headsign } = departure;
  const thunk = useMemo(() => fetchStopDepartures([stopId]), [stopId]);
  const entry = usePolledThunk(thunk, { intervalMs: BOARD_REFRESH_MS }).data?.[stopId];
  const nextDeparture = getReplacementCandidates(
    listAllDepartures(entry),
    departure,
    getExpectedTime(departure),
  ).find((candidate) => candidate.headsign === headsign);
  const nextAction = nextDeparture && {
    label: `Take the ${formatClockTime(getExpectedTime(nextDeparture))} instead`,
    onPress: () => navigation.setParams({ departure: nextDeparture }),
  };

  return (
    <EmptyState
      icon={CircleX}
      tone="danger"
      title={`This ${getVehicleNoun(route)} is cancelled`}
      message="Choose another departure."
      actions={[
        nextAction,
        { label: 'Back to departures', onPress: () => navigation.goBack() },
      ].filter(Boolean)}
    />
  );
};

export default CancelledDeparture;
