import { View } from 'react-native';
import { RADII, SHADOWS, TOUCH_TARGET } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A round button. `variant` is "surface" on a page, "floating" on a map, "muted" on a card or sheet, or "plain". */
const IconButton = ({ icon, color, fill, variant = 'surface', hasDot, style, ...props }) => {
  const styles = useStyles();

  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      <Icon icon={icon} color={color} fill={fill} size={21} isFixedSize />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  surface: { backgroundColor: colors.surface, ...SHADOWS.card },
  floating: { backgroundColor: colors.surface, ...SHADOWS.floating },
  muted: { backgroundColor: colors.muted },
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 13,
    height: 13,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));

export default IconButton;
