import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONES } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** An icon over a word, for a wrapping row of actions: four per line, or two at large text sizes. */
const ActionTile = ({ icon, text, label = text, tone = 'neutral', ...props }) => {
  const { colors, isLargeText } = useTheme();
  const color = tone === 'neutral' ? 'text' : TONES[tone].color;
  const toneStyle = {
    flexBasis: isLargeText ? '40%' : '20%',
    backgroundColor: colors[TONES[tone].tint],
  };

  return (
    <Touchable label={label} style={[styles.tile, toneStyle]} {...props}>
      <Icon icon={icon} color={color} size={19} />
      <AppText variant="caption" weight="semibold" color={color} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  text: { textAlign: 'center' },
});

export default ActionTile;
