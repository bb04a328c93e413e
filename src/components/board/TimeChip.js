import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import Touchable from '../common/Touchable.js';
import HolidayMark from '../holiday/HolidayMark.js';
import CompactTime from './CompactTime.js';
import { getTimeAppearance } from './timeAppearance.js';
import WideTime from './WideTime.js';

/**
 * One departure time from describeTime, spoken as `label`. It is a button when onPress is given.
 * showsClock leads with the clock time, and isWide lays it out on one line that names the status.
 */
const TimeChip = ({ time, label, onPress, showsClock, isWide, isHoliday }) => {
  const appearance = getTimeAppearance(time, useTheme().colors);
  const style = [
    styles.chip,
    isWide ? styles.wide : styles.compact,
    showsClock && styles.clock,
    appearance.boxStyle,
  ];
  const Content = isWide ? WideTime : CompactTime;
  const content = (
    <>
      <Content time={time} appearance={appearance} showsClock={showsClock} />
      {isHoliday && <HolidayMark style={styles.holidayMark} />}
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={style}
    >
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    minWidth: 46,
    minHeight: 46,
    borderWidth: 1.5,
    borderRadius: RADII.chip,
  },
  compact: { justifyContent: 'center', paddingHorizontal: 3 },
  clock: { minWidth: 64 },
  wide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  holidayMark: { position: 'absolute', top: -6, left: -5 },
});

export default TimeChip;
