import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../config/theme.js';

/** The base of every control: a role, a spoken `label`, a 44 point target and press feedback. */
const Touchable = ({ label, role = 'button', style, ...pressableProps }) => (
  <Pressable
    role={role}
    aria-label={label}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});

export default Touchable;
