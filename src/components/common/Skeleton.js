import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 1000;

/** Pulses its SkeletonBlock children, and is spoken as `label`. Reanimated honors Reduce Motion. */
const Skeleton = ({ label, style, children }) => {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
};

export default Skeleton;
