import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../config/theme.js';

/** True for the content of a control, whose label already describes that content. */
export const IsInsideControlContext = createContext(false);

/** The base of every control: a role, a spoken `label`, a 44 point target and press feedback. */
const Touchable = ({ label, role = 'button', onPress, style, children, ...pressableProps }) => {
  const navigation = useContext(NavigationContext);

  // The second tap of a double tap can arrive after the first has navigated to another screen.
  function handlePress(event) {
    if (!navigation || navigation.isFocused()) onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    >
      <IsInsideControlContext value={true}>{children}</IsInsideControlContext>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});

export default Touchable;
