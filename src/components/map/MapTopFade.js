import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';

/** The status bar's text ends above this fraction of the top safe area. */
const STATUS_TEXT_FRACTION = 0.85;

/** Hides the map behind the status bar's text, and fades it in over the rest of `height`. */
const MapTopFade = ({ height }) => {
  const { mapLand } = useTheme().colors;
  const gradientId = useId();
  const opaqueHeight = useSafeAreaInsets().top * STATUS_TEXT_FRACTION;

  return (
    <View aria-hidden style={[styles.fade, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={opaqueHeight / height} stopColor={mapLand} stopOpacity={1} />
            <Stop offset={1} stopColor={mapLand} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

export default MapTopFade;
