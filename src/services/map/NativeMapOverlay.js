import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo, useMemo } from 'react';

const NativeMapOverlay = ({ id, data, layers }) => {
  // GeoJSONSource would serialize an object again whenever a layer changes.
  const json = useMemo(() => JSON.stringify(data), [data]);

  return (
    <GeoJSONSource id={id} data={json}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
};

export default memo(NativeMapOverlay);
