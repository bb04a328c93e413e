import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../../config/theme.js';

/** Pulses its SkeletonBlock children, and is spoken as `label`. Reanimated honors Reduce Motion. */
const Skeleton = ({ label, style, children }) => {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: DURATIONS_MS.pulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
};

export default Skeleton;
