import Snowflake from 'lucide-react-native/icons/snowflake';
import { useMemo } from 'react';
import { DOWNTOWN } from '../../config/map.js';
import { useSystemMap, useSystemOverlays } from '../../hooks/map/useSystemOverlays.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { useTheme } from '../../hooks/useTheme.js';
import FollowingMap from './FollowingMap.js';
import VehicleMarker from './VehicleMarker.js';

const MODES = { rail: true, commuter: false, bus: true };
const FRAME_PADDING = { top: 44, right: 72, bottom: 44, left: 44 };
const MAX_FRAME_ZOOM = 12.5;

/** The holiday train and bus, live, over the L lines and the bus's route. */
const VehiclesMap = ({ vehicles }) => {
  const { colors } = useTheme();
  const catalog = useStopCatalog();
  const systemMap = useSystemMap();
  const stations = useMemo(() => catalog.stations.filter(({ mode }) => MODES[mode]), [catalog]);
  const busLines = useMemo(
    () =>
      systemMap.busLines.filter((line) => vehicles.some(({ routeId }) => routeId === line.routeId)),
    [systemMap, vehicles],
  );
  const overlays = useSystemOverlays({ modes: MODES, stations, busLines });
  const points = vehicles.length > 0 ? vehicles : [DOWNTOWN];

  return (
    <FollowingMap
      label="Map of the holiday vehicles"
      overlays={overlays}
      frame={{ points, padding: FRAME_PADDING, maxZoom: MAX_FRAME_ZOOM }}
    >
      {vehicles.map((vehicle) => (
        <VehicleMarker
          key={vehicle.vehicleId}
          position={vehicle}
          icon={Snowflake}
          color={colors.holiday}
        />
      ))}
    </FollowingMap>
  );
};

export default VehiclesMap;
