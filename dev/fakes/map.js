import { useEffect } from 'react';
import { View } from 'react-native';
import { createFakeState } from './createFakeState.js';

/**
 * A map for Jest. state.views holds the props of each mounted map, and `shouldFail` makes the next
 * one report a load failure. The other functions act on the map that was mounted last.
 */
export function createFakeMap() {
  const state = createFakeState({ views: [], shouldFail: false });
  const assets = { usesOpenStreetMap: true };
  const getView = () => state.get().views.at(-1);

  const MapView = (props) => {
    const { onError, children } = props;

    useEffect(() => {
      state.set({ views: [...state.get().views, props] });
      return () => state.set({ views: state.get().views.filter((view) => view !== props) });
    }, [props]);

    useEffect(() => {
      if (state.get().shouldFail) onError(new Error('The fake map is set to fail'));
    }, [onError]);

    return <View testID="map">{children}</View>;
  };

  const MapMarker = ({ point, children }) => (
    <View testID="map-marker" point={point}>
      {children}
    </View>
  );

  /** Returns the features that pass the filter of a visible layer. */
  function getDrawnFeatures(layerId, zoom = getView().camera.zoom) {
    const { data, layers } = getView().overlays.find((overlay) =>
      overlay.layers.some(({ id }) => id === layerId),
    );
    const { filter, layout, minzoom = 0 } = layers.find(({ id }) => id === layerId);
    if (layout?.visibility === 'none' || zoom < minzoom) return [];
    // Loaded here because it is large and most tests draw no map.
    const compiledFilter = require('@maplibre/maplibre-gl-style-spec').featureFilter(
      filter,
      layerId,
    );
    return data.features.filter((feature) => compiledFilter.filter({ zoom }, feature));
  }

  return {
    state,
    getRenderer: () => ({ assets, MapView, MapMarker }),
    /** Returns where the app wants the camera, or null while it leaves the camera to the rider. */
    getCamera: () => (getView().isCameraPaused ? null : getView().camera),
    getDrawnFeatures,
    /** Taps a point. Call it inside act. */
    tap: ({ lat, lon }, zoom = getView().camera.zoom) => getView().onPress({ lat, lon, zoom }),
    /** Starts a pan or pinch. Call it inside act. */
    drag: () => getView().onGesture(),
  };
}
