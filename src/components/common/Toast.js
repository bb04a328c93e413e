import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { SECOND_MS } from '../../config/constants.js';
import { RADII, SHADOWS, SPACING } from '../../config/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import { selectToast, toastDismissed } from '../../store/appSlice.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const MESSAGE_DURATION_MS = 4 * SECOND_MS;
const BUTTON_DURATION_MS = 10 * SECOND_MS;
const TAB_BAR_CLEARANCE = 72;
const TRIP_BAR_CLEARANCE = 76;

/** Shows the message of the last toastShown action, above the tab bar. */
const Toast = ({ clearsTripBar }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.button ? BUTTON_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => dispatch(toastDismissed()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;

  const bottom = insets.bottom + TAB_BAR_CLEARANCE + (clearsTripBar ? TRIP_BAR_CLEARANCE : 0);
  const handleButtonPress = () => {
    dispatch(toastDismissed());
    dispatch(toast.button.action);
  };

  return (
    <View style={[styles.toast, { bottom }]}>
      <AppText variant="label" color="inverseText" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.button && (
        <Touchable label={toast.button.label} onPress={handleButtonPress} style={styles.button}>
          <AppText variant="label" weight="bold" color="inversePrimary">
            {toast.button.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.inverseSurface,
    ...SHADOWS.floating,
  },
  message: { flex: 1, padding: SPACING.lg },
  button: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));

export default Toast;
