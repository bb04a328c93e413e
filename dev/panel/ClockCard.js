import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import AppText from '../../src/components/common/AppText.js';
import Card from '../../src/components/common/Card.js';
import Chip from '../../src/components/common/Chip.js';
import IconButton from '../../src/components/common/IconButton.js';
import { MINUTE_MS } from '../../src/config/constants.js';
import { SPACING } from '../../src/config/theme.js';
import { formatMonthDay, formatTimeOfDay } from '../../src/utils/chicagoTime.js';

const JUMP_MINUTES = [1, 5, 60];

const ClockCard = ({ scenario }) => {
  const { now, isPaused } = scenario.state.clock;

  return (
    <Card style={styles.card}>
      <View style={styles.time}>
        <AppText variant="sheetTitle">{formatTimeOfDay(now)}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {isPaused ? 'Paused' : `Chicago, ${formatMonthDay(now)}`}
        </AppText>
      </View>
      <View style={styles.controls}>
        {JUMP_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            text={`+${minutes} min`}
            label={`Advance the clock by ${minutes} min`}
            onPress={() => scenario.advanceClock(minutes * MINUTE_MS)}
          />
        ))}
        <IconButton
          variant="muted"
          icon={isPaused ? Play : Pause}
          label={isPaused ? 'Resume the clock' : 'Pause the clock'}
          onPress={() => scenario.setClockPaused(!isPaused)}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  time: { flexGrow: 1 },
  controls: { flexDirection: 'row', gap: SPACING.sm },
});

export default ClockCard;
