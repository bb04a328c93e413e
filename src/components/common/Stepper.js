import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** Steps an integer from min to max. `label` names the quantity, and `text` shows the value. */
const Stepper = ({ label, text, value, min, max, onChange }) => {
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? text : null);

  function stepValue(increment) {
    setHasStepped(true);
    onChange(value + increment);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        variant="muted"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => stepValue(-1)}
      />
      <AppText variant="heading" style={styles.value}>
        {text}
      </AppText>
      <IconButton
        icon={Plus}
        variant="muted"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
};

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
