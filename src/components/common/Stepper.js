import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** Steps an integer from min to max. `label` names the quantity, and `text` shows the value. */
const Stepper = ({ label, text, value, min, max, onChange }) => (
  <View style={styles.stepper}>
    <IconButton
      icon={Minus}
      variant="muted"
      label={`Decrease ${label}`}
      disabled={value <= min}
      onPress={() => onChange(value - 1)}
    />
    <AppText variant="heading" aria-live="polite" style={styles.value}>
      {text}
    </AppText>
    <IconButton
      icon={Plus}
      variant="muted"
      label={`Increase ${label}`}
      disabled={value >= max}
      onPress={() => onChange(value + 1)}
    />
  </View>
);

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  value: { flexShrink: 1, minWidth: 52, textAlign: 'center' },
});

export default Stepper;
