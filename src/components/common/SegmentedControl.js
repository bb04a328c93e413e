import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** One choice among `options` ([{ value, text, label? }]); they stack at large text sizes. */
const SegmentedControl = ({ label, options, value, onChange }) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label ?? option.text}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
              {option.text}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createUseStyles(({ colors, isLargeText }) => ({
  track: {
    flexDirection: isLargeText ? 'column' : 'row',
    borderRadius: RADII.chip,
    backgroundColor: colors.divider,
  },
  segment: {
    flex: isLargeText ? undefined : 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.chip,
  },
  selected: { backgroundColor: colors.primary },
}));

export default SegmentedControl;
