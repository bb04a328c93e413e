import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import Icon from './Icon.js';

const IconTile = ({ icon, tone = 'info', size = 40 }) => {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[tint] }]}>
      <Icon icon={icon} color={color} size={size / 2} isFixedSize />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.chip },
});

export default IconTile;
