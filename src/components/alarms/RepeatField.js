import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { formatWeekdays } from '../../domain/alarms/alarmText.js';
import { WEEKDAY_NAMES } from '../../utils/chicagoTime.js';
import Chip from '../common/Chip.js';
import SegmentedControl from '../common/SegmentedControl.js';
import ChipGroup from './ChipGroup.js';

const PRESETS = { Once: [], Weekdays: [1, 2, 3, 4, 5] };
const CUSTOM = 'Custom';
const OPTIONS = [...Object.keys(PRESETS), CUSTOM].map((name) => ({ value: name, text: name }));

const RepeatField = ({ weekdays, onChange }) => {
  const [mode, setMode] = useState(() =>
    PRESETS[formatWeekdays(weekdays)] ? formatWeekdays(weekdays) : CUSTOM,
  );

  function changeMode(newMode) {
    setMode(newMode);
    if (newMode !== CUSTOM) onChange(PRESETS[newMode]);
  }

  const toggleDay = (day) =>
    onChange(
      weekdays.includes(day)
        ? weekdays.filter((other) => other !== day)
        : [...weekdays, day].sort(),
    );

  return (
    <>
      <SegmentedControl label="Repeat" options={OPTIONS} value={mode} onChange={changeMode} />
      {mode === CUSTOM && (
        <ChipGroup role="group" label="Days" style={styles.days}>
          {WEEKDAY_NAMES.map((name, day) => (
            <Chip
              key={name}
              text={name.slice(0, 2)}
              style={styles.day}
              label={name}
              isSelected={weekdays.includes(day)}
              onPress={() => toggleDay(day)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
};

// Seven 44 point targets share a line on a 390 point screen.
const styles = StyleSheet.create({
  days: { gap: SPACING.xxs, justifyContent: 'center' },
  day: { paddingHorizontal: SPACING.sm },
});

export default RepeatField;
