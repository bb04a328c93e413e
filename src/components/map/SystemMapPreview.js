import { RAIL_MODES } from '../../config/map.js';
import { useSystemOverlays } from '../../hooks/map/useSystemOverlays.js';
import MapCanvas from './MapCanvas.js';

/** The West Side, the Loop and the lakefront. */
const FRAME = { points: [{ lat: 41.884, lon: -87.668 }], maxZoom: 10.6 };

/** A still map of the rail lines. Touches pass through it to the card that holds it. */
const SystemMapPreview = () => (
  <MapCanvas
    label="Map of the L and Metra lines"
    overlays={useSystemOverlays({ modes: RAIL_MODES })}
    frame={FRAME}
  />
);

export default SystemMapPreview;
