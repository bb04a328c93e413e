import { useServices } from '../../hooks/useServices.js';

/** Centers its one child on a `{ lat, lon }` point. It is a child of MapCanvas. */
const MapMarker = ({ point, children }) => {
  const renderer = useServices().map.getRenderer();
  return <renderer.MapMarker point={point}>{children}</renderer.MapMarker>;
};

export default MapMarker;
