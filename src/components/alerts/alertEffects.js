import Accessibility from 'lucide-react-native/icons/accessibility';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** How each alert effect is named and drawn. */
export const ALERT_EFFECTS = {
  detour: { name: 'Detour', icon: TriangleAlert, tone: 'warning' },
  delay: { name: 'Delay', icon: ClockAlert, tone: 'warning' },
  elevator_outage: { name: 'Step-free access', icon: Accessibility, tone: 'danger' },
  other: { name: 'Notice', icon: Info, tone: 'info' },
};
