import { StyleSheet } from 'react-native';
import { MAX_LEAD_MINUTES, MIN_LEAD_MINUTES } from '../../domain/alarms/alarmSchedule.js';
import Card from '../common/Card.js';
import Chip from '../common/Chip.js';
import Stepper from '../common/Stepper.js';
import ChipGroup from './ChipGroup.js';

const PRESET_MINUTES = [5, 10, 15, 30, 60];

const LeadField = ({ leadMinutes, onChange }) => (
  <Card isPadded>
    <Stepper
      label="minutes before departure"
      text={`${leadMinutes} min before`}
      value={leadMinutes}
      min={MIN_LEAD_MINUTES}
      max={MAX_LEAD_MINUTES}
      onChange={onChange}
    />
    <ChipGroup label="Minutes before departure">
      {PRESET_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          role="radio"
          text={String(minutes)}
          label={`${minutes} minutes before`}
          isSelected={minutes === leadMinutes}
          onPress={() => onChange(minutes)}
          style={styles.preset}
        />
      ))}
    </ChipGroup>
  </Card>
);

const styles = StyleSheet.create({
  preset: { flexGrow: 1, paddingHorizontal: 10 },
});

export default LeadField;
