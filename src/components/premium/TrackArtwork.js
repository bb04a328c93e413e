import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';

const STRAND_COLORS = ['holiday', 'favorite', 'inversePrimary'];
const STRAND_WIDTH = 6;
const STRAND_PITCH = 8;

/** Each strand is concentric with the first, like lines that share a curve of the Loop. */
function getStrandPath(index) {
  const offset = index * STRAND_PITCH;
  const radius = 36 - offset;
  return `M${14 + offset} 0 V24 A${radius} ${radius} 0 0 0 50 ${60 - offset} H120`;
}

/** Decoration for the top right corner of a dark card: three lines and a transfer station. */
const TrackArtwork = () => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={120} height={72}>
        {STRAND_COLORS.map((color, index) => (
          <Path
            key={color}
            d={getStrandPath(index)}
            fill="none"
            stroke={colors[color]}
            strokeWidth={STRAND_WIDTH}
          />
        ))}
        <Rect
          x={76}
          y={36}
          width={16}
          height={32}
          rx={8}
          fill={colors.inverseText}
          stroke={colors.inverseSurface}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0 },
});

export default TrackArtwork;
