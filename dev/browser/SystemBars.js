import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, FONTS, RADII, SPACING } from '../../src/config/theme.js';
import { selectIsOnline, selectNow } from '../../src/store/appSlice.js';
import { formatClockTime } from '../../src/utils/chicagoTime.js';

/** Draws the status bar and the home bar over the app, so that content under them shows up. */
const SystemBars = ({ preview: { services, store }, insets }) => {
  const { subscribe, getColorScheme } = services.display;
  const color = COLORS[useSyncExternalStore(subscribe, getColorScheme)].text;
  const now = useSyncExternalStore(store.subscribe, () => selectNow(store.getState()));
  const isOnline = useSyncExternalStore(store.subscribe, () => selectIsOnline(store.getState()));
  const ConnectionIcon = isOnline ? Wifi : Plane;

  return (
    <View aria-hidden testID="system-bars" style={styles.overlay}>
      <View style={[styles.statusBar, { height: insets.top }]}>
        <Text style={[styles.time, { color }]}>{formatClockTime(now)}</Text>
        <ConnectionIcon size={16} color={color} strokeWidth={2.5} />
        <BatteryFull size={20} color={color} />
      </View>
      {insets.bottom > 0 && <View style={[styles.homeBar, { backgroundColor: color }]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xxl,
  },
  time: { flex: 1, fontFamily: FONTS.semibold, fontSize: 15 },
  homeBar: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
  },
});

export default SystemBars;
