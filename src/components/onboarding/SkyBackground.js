import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';

const SkyBackground = () => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="sky" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.sky} />
            <Stop offset={0.42} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#sky)" />
      </Svg>
    </View>
  );
};

export default SkyBackground;
