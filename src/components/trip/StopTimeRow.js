import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { useStopFacilities } from '../../hooks/trip/useStopFacilities.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import { formatClockTime, formatTimeOfDay } from '../../utils/chicagoTime.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tag from '../common/Tag.js';
import Touchable from '../common/Touchable.js';
import StopFacilities, { describeFacilities } from './StopFacilities.js';
import StopRail from './StopRail.js';

/**
 * One stop on the route line, with its `time`. isKeyStop marks where the rider boards or gets off.
 * Without onPress the row is plain text.
 */
const StopTimeRow = ({
  stopTime,
  time,
  route,
  note,
  tag,
  isKeyStop,
  isFirst,
  isLast,
  isMuted,
  hasStopAlert,
  onPress,
}) => {
  const styles = useStyles();
  const facilities = useStopFacilities(stopTime.stopId, route.id);
  const { stopName, skipped } = stopTime;
  const shownNote = skipped ? 'Not stopping' : note;
  const color = isMuted || skipped ? 'secondaryText' : 'text';
  const label = [
    stopName,
    !skipped && formatTimeOfDay(time),
    shownNote,
    tag,
    ...describeFacilities(facilities),
    hasStopAlert && 'stop alert here',
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <StopRail
        route={route}
        marker={skipped ? 'none' : isKeyStop ? 'large' : 'small'}
        isFirst={isFirst}
        isLast={isLast}
      />
      <View style={styles.body}>
        <View style={styles.name}>
          <AppText
            variant="row"
            weight={isKeyStop ? 'bold' : 'medium'}
            color={color}
            style={[styles.nameText, skipped && styles.struck]}
          >
            {stopName}
          </AppText>
          <StopFacilities {...facilities} />
          {hasStopAlert && <Icon icon={BellRing} color="primary" size={15} />}
          {Boolean(shownNote) && (
            <AppText
              variant="secondary"
              weight="medium"
              color={skipped ? 'tooLate' : 'secondaryText'}
            >
              {shownNote}
            </AppText>
          )}
          {Boolean(tag) && <Tag text={tag} />}
        </View>
        {!skipped && (
          <AppText
            variant="label"
            weight={isKeyStop ? 'bold' : 'regular'}
            color={isKeyStop ? color : 'secondaryText'}
          >
            {formatClockTime(time)}
          </AppText>
        )}
      </View>
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
};

const useStyles = createUseStyles(({ isLargeText }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm + SPACING.xxs,
    minHeight: 46,
    paddingLeft: SPACING.md + SPACING.xxs,
    paddingRight: SPACING.lg,
  },
  body: {
    flex: 1,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  name: {
    flex: isLargeText ? undefined : 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 7,
    rowGap: SPACING.xxs,
  },
  nameText: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));

export default StopTimeRow;
