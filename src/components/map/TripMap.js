import { useMemo } from 'react';
import { SPACING } from '../../config/theme.js';
import { getLineColor } from '../../domain/map/lineColor.js';
import { describeRide, layOutTrip } from '../../domain/map/tripGeometry.js';
import { createTripOverlays } from '../../domain/map/tripOverlays.js';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { useTheme } from '../../hooks/useTheme.js';
import FollowingMap from './FollowingMap.js';
import MapFailure from './MapFailure.js';
import VehicleMarker from './VehicleMarker.js';

/** Leaves room for the buttons at the top, the credit at the bottom and stop names at the sides. */
const FRAME_PADDING = { top: 44, right: 84, bottom: 36, left: 76 };
const MAX_FRAME_ZOOM = 15;
const FAILURE_MESSAGE = 'Your stops and times are below.';

/** Lays the trip out again only when its shape or its stops change, which a refresh rarely does. */
function useTripLayout(coordinates, stopTimes) {
  const catalog = useStopCatalog();
  const stopsJson = JSON.stringify(stopTimes, ['stopId', 'sequence']);

  return useMemo(() => {
    // A stop that is newer than the catalog has no position.
    const stops = JSON.parse(stopsJson).flatMap(({ stopId, sequence }) => {
      const stop = catalog.getStop(stopId);
      return stop ? [{ ...stop, sequence }] : [];
    });
    return layOutTrip(coordinates, stops);
  }, [catalog, coordinates, stopsJson]);
}

/**
 * A followed trip. `coordinates` is the trip's shape as `[{ lat, lon }]`, `stops` all of its
 * TripStopTime records, and `vehicle` a VehiclePosition or null. topInset is the status bar's height.
 */
const TripMap = ({
  route,
  coordinates,
  stops,
  vehicle,
  boardSequence,
  alightSequence,
  topInset = 0,
  bottomInset = 0,
}) => {
  const theme = useTheme();
  const layout = useTripLayout(coordinates, stops);
  const passedSequence = stops.findLast((stop) => stop.passed)?.sequence ?? -1;
  const ride = useMemo(
    () =>
      layout && describeRide(layout, { vehicle, passedSequence, boardSequence, alightSequence }),
    [alightSequence, boardSequence, layout, passedSequence, vehicle],
  );
  const overlays = useMemo(
    () => ride && createTripOverlays(ride, route, theme),
    [ride, route, theme],
  );

  if (!ride) {
    return (
      <MapFailure
        message={FAILURE_MESSAGE}
        style={{ paddingTop: topInset, paddingBottom: bottomInset }}
      />
    );
  }
  return (
    <FollowingMap
      label={`Map of your ride on the ${getSpokenRouteName(route)}`}
      failureMessage={FAILURE_MESSAGE}
      overlays={overlays}
      frame={{ points: ride.focusPoints, padding: FRAME_PADDING, maxZoom: MAX_FRAME_ZOOM }}
      topInset={topInset}
      bottomInset={bottomInset}
      buttonTop={topInset + SPACING.sm}
    >
      {ride.vehiclePosition && (
        <VehicleMarker
          position={ride.vehiclePosition}
          path={layout.path}
          mode={route.mode}
          color={getLineColor(route, theme)}
        />
      )}
    </FollowingMap>
  );
};

export default TripMap;
