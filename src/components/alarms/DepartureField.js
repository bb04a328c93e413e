import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { getHour, getHourStart } from '../../domain/alarms/alarmChoices.js';
import Card from '../common/Card.js';
import DepartureChoices from './DepartureChoices.js';
import HourStrip from './HourStrip.js';

/** Picks an hour, then one of its real departures. `form` is the result of useAlarmForm. */
const DepartureField = ({ form }) => (
  <Card isList>
    <HourStrip
      hour={getHour(form.draft.departureTime)}
      onChange={(hour) => form.changeDraft({ departureTime: getHourStart(hour) })}
    />
    <View style={styles.choices}>
      <DepartureChoices form={form} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  choices: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
});

export default DepartureField;
