import { Marker } from '@maplibre/maplibre-react-native';

const NativeMapMarker = ({ point, children }) => (
  <Marker lngLat={[point.lon, point.lat]}>{children}</Marker>
);

export default NativeMapMarker;
