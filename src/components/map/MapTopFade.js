import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';

/** Fades the top of a map, so that lines and labels do not run through the status bar's text. */
const MapTopFade = ({ height }) => {
  const { mapLand } = useTheme().colors;
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.fade, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={mapLand} stopOpacity={0.95} />
            <Stop offset={0.6} stopColor={mapLand} stopOpacity={0.75} />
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
