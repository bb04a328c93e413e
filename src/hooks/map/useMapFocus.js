import { useState } from 'react';

/**
 * A camera that moves only on request. Spread canvasProps on MapCanvas; focusOn(point, zoom) centers
 * a point, and releaseCamera leaves the map where it is even if its insets change.
 */
export function useMapFocus(initialPoint, initialZoom) {
  const [focus, setFocus] = useState({ point: initialPoint, zoom: initialZoom, isPaused: false });
  const releaseCamera = () =>
    setFocus((current) => (current.isPaused ? current : { ...current, isPaused: true }));

  return {
    focusOn: (point, zoom) => setFocus({ point, zoom, isPaused: false }),
    releaseCamera,
    canvasProps: {
      isInteractive: true,
      frame: { points: [focus.point], maxZoom: focus.zoom },
      isCameraPaused: focus.isPaused,
      onGesture: releaseCamera,
    },
  };
}
