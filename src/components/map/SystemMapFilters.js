import Accessibility from 'lucide-react-native/icons/accessibility';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import BackButton from '../common/BackButton.js';
import Chip from '../common/Chip.js';

const MODE_CHIPS = [
  { mode: 'rail', text: 'L', label: 'L lines' },
  { mode: 'commuter', text: 'Metra', label: 'Metra lines' },
  { mode: 'bus', text: 'Bus', label: 'Bus routes' },
];

/** The back button and the toggles that float over the top of the system map. */
const SystemMapFilters = ({ filters, onChange }) => {
  const { modes, isStepFreeOnly } = filters;

  return (
    <View style={styles.bar}>
      <BackButton variant="floating" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {MODE_CHIPS.map(({ mode, ...chipProps }) => (
          <Chip
            key={mode}
            {...chipProps}
            isFloating
            isSelected={modes[mode]}
            onPress={() => onChange({ ...filters, modes: { ...modes, [mode]: !modes[mode] } })}
          />
        ))}
        <Chip
          text="Step-free"
          icon={Accessibility}
          isFloating
          isSelected={isStepFreeOnly}
          onPress={() => onChange({ ...filters, isStepFreeOnly: !isStepFreeOnly })}
        />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  chips: { gap: SPACING.xs + SPACING.xxs, padding: SPACING.sm },
});

export default SystemMapFilters;
