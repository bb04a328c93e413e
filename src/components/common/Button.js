import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  primary: { color: 'onPrimary', background: 'primary' },
  secondary: { color: 'primary', background: 'primaryTint' },
  danger: { color: 'tooLate', background: 'tooLateTint' },
  plain: { color: 'primary' },
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isCompact,
  disabled,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const { color, background } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        !isCompact && styles.fullSize,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={18} />}
      <AppText
        variant={isCompact ? 'row' : 'heading'}
        weight="semibold"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  fullSize: { minHeight: 52 },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
