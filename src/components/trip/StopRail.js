import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme.js';
import { getLineColor } from '../../domain/map/lineColor.js';
import { useTheme } from '../../hooks/useTheme.js';

export const STOP_RAIL_WIDTH = 22;

/** One row's length of the route line, with the stop's `marker`: "large", "small" or "none". */
const StopRail = ({ route, marker, isFirst, isLast }) => {
  const theme = useTheme();
  const lineColor = getLineColor(route, theme);

  return (
    <View style={styles.rail}>
      <View
        style={[
          styles.line,
          isFirst && styles.lineStart,
          isLast && styles.lineEnd,
          { backgroundColor: lineColor },
        ]}
      />
      {marker !== 'none' && (
        <View
          style={[
            styles[marker],
            { borderColor: lineColor, backgroundColor: theme.colors.surface },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rail: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: STOP_RAIL_WIDTH,
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 6 },
  lineStart: { top: '50%' },
  lineEnd: { bottom: '50%' },
  small: { width: 15, height: 15, borderWidth: 3, borderRadius: RADII.pill },
  large: {
    width: STOP_RAIL_WIDTH,
    height: STOP_RAIL_WIDTH,
    borderWidth: 5,
    borderRadius: RADII.pill,
  },
});

export default StopRail;
