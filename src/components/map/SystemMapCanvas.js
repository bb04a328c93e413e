import { useMemo, useState } from 'react';
import { isStopShown } from '../../domain/map/systemStops.js';
import { useElevatorOutages } from '../../hooks/alerts/useAlerts.js';
import { useSystemMap, useSystemOverlays } from '../../hooks/map/useSystemOverlays.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import MapCanvas from './MapCanvas.js';
import MapMarker from './MapMarker.js';
import RiderSymbol from './RiderSymbol.js';

/** The whole network under `filters`. Other props are MapCanvas's. */
const SystemMapCanvas = ({ filters, selectedStop, riderPoint, ...canvasProps }) => {
  const catalog = useStopCatalog();
  const { busLines } = useSystemMap();
  const outages = useElevatorOutages();

  // The 11,000 bus stops reach the map when the rider first asks for them, and then stay.
  const [busStops, setBusStops] = useState(null);
  if (filters.modes.bus && !busStops) {
    setBusStops(catalog.getAllStops().filter((stop) => stop.mode === 'bus'));
  }

  const stations = useMemo(
    () => catalog.stations.filter((station) => isStopShown(station, filters)),
    [catalog, filters],
  );
  const overlays = useSystemOverlays({
    modes: filters.modes,
    stations,
    outages: filters.isStepFreeOnly ? outages : undefined,
    busLines: busStops && busLines,
    busStops,
    selectedStop,
    riderPoint,
    hasLineNames: true,
  });

  return (
    <MapCanvas
      {...canvasProps}
      label="Map of the L, Metra and buses. The same stations are under Lines and stations."
      failureMessage="You can still use the list of stations."
      overlays={overlays}
    >
      {riderPoint && (
        <MapMarker point={riderPoint}>
          <RiderSymbol />
        </MapMarker>
      )}
    </MapCanvas>
  );
};

export default SystemMapCanvas;
