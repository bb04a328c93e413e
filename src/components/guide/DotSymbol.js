import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';

/** A circle, for the marks that the map draws as layers. `fill` and `stroke` are color tokens. */
const DotSymbol = ({ size, fill, stroke = fill, strokeWidth = 2, children }) => {
  const { colors } = useTheme();
  const style = {
    width: size,
    height: size,
    borderWidth: strokeWidth,
    borderColor: colors[stroke],
    backgroundColor: colors[fill],
  };

  return <View style={[styles.dot, style]}>{children}</View>;
};

const styles = StyleSheet.create({
  dot: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});

export default DotSymbol;
