import Moon from 'lucide-react-native/icons/moon';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET } from '../../config/theme.js';
import { toDepartureTime } from '../../domain/alarms/alarmSchedule.js';
import { formatDay } from '../../domain/alarms/alarmText.js';
import { useNow } from '../../hooks/useNow.js';
import { formatClockTime, formatTimeOfDay } from '../../utils/chicagoTime.js';
import { groupBy } from '../../utils/collections.js';
import AppText from '../common/AppText.js';
import Chip from '../common/Chip.js';
import Notice from '../common/Notice.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonBlock from '../common/SkeletonBlock.js';
import ChipGroup from './ChipGroup.js';

/** The departures of the chosen hour, by day. `form` is the result of useAlarmForm. */
const DepartureChoices = ({ form }) => {
  const now = useNow();
  const { status, choices, selectedChoice, laterDeparture, changeDraft } = form;

  if (status === 'loading') {
    return (
      <Skeleton label="Loading the timetable" style={styles.skeleton}>
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} width={64} height={TOUCH_TARGET} radius={RADII.pill} />
        ))}
      </Skeleton>
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        tone="warning"
        icon={WifiOff}
        title="Couldn’t load the timetable."
        actions={[{ label: 'Retry', onPress: form.retry }]}
      />
    );
  }
  if (choices.length === 0) {
    const actions = laterDeparture && [
      {
        label: `Go to ${formatTimeOfDay(laterDeparture.scheduledAt)}`,
        onPress: () => changeDraft({ departureTime: toDepartureTime(laterDeparture.scheduledAt) }),
      },
    ];
    return (
      <Notice
        tone="neutral"
        icon={Moon}
        message="No departures this hour. Try another hour or day."
        actions={actions}
      />
    );
  }

  return [...groupBy(choices, ({ departure }) => formatDay(departure.scheduledAt, now))].map(
    ([day, dayChoices]) => (
      <Fragment key={day}>
        <AppText variant="secondary" color="secondaryText">
          Scheduled {day}
        </AppText>
        <ChipGroup label={`Departures ${day}`}>
          {dayChoices.map((choice) => (
            <Chip
              key={choice.departureTime}
              role="radio"
              text={`${formatClockTime(choice.departure.scheduledAt)}${choice.departure.express ? ' Express' : ''}`}
              label={`${formatTimeOfDay(choice.departure.scheduledAt)}${choice.departure.express ? ', express' : ''}`}
              isSelected={choice === selectedChoice}
              onPress={() => changeDraft({ departureTime: choice.departureTime })}
            />
          ))}
        </ChipGroup>
      </Fragment>
    ),
  );
};

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.xl },
});

export default DepartureChoices;
