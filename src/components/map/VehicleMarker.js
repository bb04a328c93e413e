import { getGlidePosition } from '../../domain/map/tripGeometry.js';
import { useGlide } from '../../hooks/map/useGlide.js';
import MapMarker from './MapMarker.js';
import VehicleSymbol from './VehicleSymbol.js';

/** A vehicle that glides to each new position, along `path` if one is given. */
const VehicleMarker = ({ position, path, ...symbolProps }) => {
  const { lat, lon, bearing } = getGlidePosition(useGlide(position), path);

  return (
    <MapMarker point={{ lat, lon }}>
      <VehicleSymbol {...symbolProps} bearing={bearing} />
    </MapMarker>
  );
};

export default VehicleMarker;
