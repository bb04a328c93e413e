import { Platform, View } from 'react-native';
import AppText from '../components/common/AppText.js';
import Icon from '../components/common/Icon.js';
import Touchable from '../components/common/Touchable.js';
import TripBar from '../components/trip/TripBar.js';
import { RADII, SPACING } from '../config/theme.js';
import { createUseStyles } from '../hooks/useTheme.js';

// Five labels must share 320 points.
const MAX_LABEL_SCALE = 1.1;

// iOS has no trait for "tab" or "tablist". VoiceOver announces the items of a "tabbar" as tabs.
const TAB_LIST_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles();

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View style={styles.container}>
      <TripBar />
      <View
        {...TAB_LIST_PROPS}
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              <View style={[styles.iconPill, isSelected && styles.iconPillSelected]}>
                <Icon
                  icon={descriptors[route.key].options.icon}
                  color={color}
                  size={22}
                  isFixedSize
                />
              </View>
              <AppText
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                maxScale={MAX_LABEL_SCALE}
              >
                {route.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  container: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  iconPill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  iconPillSelected: { backgroundColor: colors.primaryTint },
}));

export default TabBar;
