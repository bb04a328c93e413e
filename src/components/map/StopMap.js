import { useMemo } from 'react';
import { ALL_MODES } from '../../config/map.js';
import { useSystemMap, useSystemOverlays } from '../../hooks/map/useSystemOverlays.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import MapCanvas from './MapCanvas.js';

const ZOOM = 14.8;

/** A still map of one stop, with the rail lines and the stop's own bus routes. */
const StopMap = ({ stop, topInset }) => {
  const { stations } = useStopCatalog();
  const systemMap = useSystemMap();
  const busLines = useMemo(
    () => systemMap.busLines.filter(({ routeId }) => stop.routeIds.includes(routeId)),
    [stop, systemMap],
  );
  const overlays = useSystemOverlays({ modes: ALL_MODES, stations, busLines, selectedStop: stop });

  return (
    <MapCanvas
      label={`Map of ${stop.name}`}
      overlays={overlays}
      frame={{ points: [stop], maxZoom: ZOOM }}
      topInset={topInset}
    />
  );
};

export default StopMap;
