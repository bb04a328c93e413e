import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** A small tinted label, such as "Your usual stop". */
const Tag = ({ text, icon, tone = 'info', style }) => {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[tint] }, style]}>
      {icon && <Icon icon={icon} color={color} size={12} />}
      <AppText variant="caption" weight="semibold" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs + 1,
    borderRadius: RADII.chip,
  },
  text: { flexShrink: 1 },
});

export default Tag;
