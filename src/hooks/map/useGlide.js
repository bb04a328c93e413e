import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const GLIDE_MS = 1600;

const easeInOut = (fraction) => (1 - Math.cos(fraction * Math.PI)) / 2;

/**
 * Returns `{ from, to, fraction }` as it runs from the previous position to a new one. With Reduce
 * Motion, the fraction is always 1.
 */
export function useGlide(position) {
  const isMotionReduced = useReducedMotion();
  const [glide, setGlide] = useState({ from: position, to: position, fraction: 1 });

  if (position.lat !== glide.to.lat || position.lon !== glide.to.lon) {
    setGlide({ from: glide.to, to: position, fraction: isMotionReduced ? 1 : 0 });
  }

  const { to } = glide;
  const isGliding = glide.fraction < 1;
  useEffect(() => {
    if (!isGliding) return undefined;
    let startTime;
    let frameId = requestAnimationFrame(function drawFrame(time) {
      startTime ??= time;
      const fraction = easeInOut(Math.min(1, (time - startTime) / GLIDE_MS));
      setGlide((current) => ({ ...current, fraction }));
      if (fraction < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isGliding, to]);

  return glide;
}
