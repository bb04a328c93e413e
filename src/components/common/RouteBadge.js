import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import { useTheme } from '../../hooks/useTheme.js';
import { getReadableTextColor } from '../../utils/color.js';
import AppText from './AppText.js';
import { IsInsideControlContext } from './Touchable.js';

/** The shape tells the mode: a rounded slate box for a bus, a pill for the L, a square box for Metra. */
const RouteBadge = ({ route, isSmall, style }) => {
  const { colors } = useTheme();
  // TalkBack would focus an accessible view inside a control as a second item.
  const isInsideControl = useContext(IsInsideControlContext);
  const backgroundColor = route.mode === 'bus' ? colors.busBadge : route.color;

  return (
    <View
      accessible={!isInsideControl}
      role="img"
      aria-label={getSpokenRouteName(route)}
      style={[
        styles.badge,
        styles[route.mode],
        isSmall && styles.small,
        { backgroundColor },
        style,
      ]}
    >
      <AppText
        variant={isSmall ? 'caption' : 'label'}
        weight="bold"
        style={{ color: getReadableTextColor(backgroundColor) }}
      >
        {route.shortName}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 42,
    minHeight: 30,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
  },
  bus: { borderRadius: RADII.badge },
  rail: { borderRadius: RADII.pill },
  commuter: { minWidth: 54, borderRadius: 3 },
  small: { minWidth: 30, minHeight: 22, paddingHorizontal: 6 },
});

export default RouteBadge;
