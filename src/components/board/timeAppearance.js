import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { TONES } from '../../config/theme.js';

const STATUS_APPEARANCES = {
  comfortable: { ...TONES.success, icon: Check },
  tight: { ...TONES.warning, icon: Zap },
  tooLate: { ...TONES.danger, icon: X },
  cancelled: { ...TONES.neutral, icon: Ban },
  neutral: { color: 'text', tint: 'muted', icon: null },
};

const STALE_APPEARANCE = { ...TONES.neutral, icon: Clock };

/**
 * Returns how a described time is drawn: { color, icon, hasSignal, boxStyle }. A live time is
 * filled, a scheduled one outlined, an untracked one dashed and a stale one grey.
 */
export function getTimeAppearance({ departure, status, isStale }, colors) {
  const { color, tint, icon } =
    isStale && !departure.cancelled ? STALE_APPEARANCE : STATUS_APPEARANCES[status];
  const isFilled = departure.realtime || departure.cancelled || isStale;
  const boxStyle = isFilled
    ? { backgroundColor: colors[tint], borderColor: colors[tint] }
    : { borderColor: `${colors[color]}99`, borderStyle: departure.untracked ? 'dashed' : 'solid' };

  return {
    color,
    icon,
    boxStyle,
    hasSignal: departure.realtime && !departure.cancelled && !isStale,
  };
}
