import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS, SPACING, TOUCH_TARGET } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import AlarmButton from '../alarms/AlarmButton.js';
import AppText from '../common/AppText.js';
import BackButton from '../common/BackButton.js';
import FavoriteButton from '../favorites/FavoriteButton.js';

/** Below the status bar. */
export const TOOLBAR_HEIGHT = TOUCH_TARGET + 2 * SPACING.sm;

/** Stop Detail's buttons. They float over the map; once it has scrolled away, a titled bar backs them. */
const StopToolbar = ({ stop, isOpaque }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const variant = isOpaque ? 'surface' : 'floating';

  return (
    <View
      style={[styles.toolbar, isOpaque && styles.opaque, { paddingTop: insets.top + SPACING.sm }]}
    >
      <BackButton variant={variant} />
      <View aria-hidden style={styles.title}>
        {isOpaque && (
          <AppText variant="heading" maxScale={1.3} numberOfLines={1}>
            {stop.name}
          </AppText>
        )}
      </View>
      <AlarmButton stopId={stop.id} variant={variant} />
      <FavoriteButton stopId={stop.id} variant={variant} />
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  opaque: { backgroundColor: colors.background, pointerEvents: 'auto', ...SHADOWS.floating },
  title: { flex: 1, paddingLeft: SPACING.xs },
}));

export default StopToolbar;
