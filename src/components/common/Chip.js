import { RADII, SHADOWS, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A pill. With a boolean isSelected it is a checkbox, unless `role` says "radio"; without, a button. */
const Chip = ({ text, label = text, icon, isSelected, isFloating, style, ...props }) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, isFloating && SHADOWS.floating, style]}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  text: { flexShrink: 1 },
}));

export default Chip;
