import Camera from 'lucide-react-native/icons/camera';
import { View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import { formatCalendarDay, formatTimeOfDay, parseChicagoTime } from '../../utils/chicagoTime.js';
import { formatList } from '../../utils/text.js';
import AppText from '../common/AppText.js';
import RouteBadge from '../common/RouteBadge.js';
import Tag from '../common/Tag.js';

const formatScheduleTime = (date, time) => formatTimeOfDay(parseChicagoTime(date, time));

const HolidayDayRow = ({ day, isToday }) => {
  const styles = useStyles();
  const catalog = useStopCatalog();
  const routes = day.routeIds.map(catalog.getRoute);
  const dayText = isToday ? 'Today' : formatCalendarDay(day.date);
  const hoursText = `${formatScheduleTime(day.date, day.startTime)} to ${formatScheduleTime(day.date, day.endTime)}`;
  const label = [
    dayText,
    formatList(routes.map(getSpokenRouteName)),
    hoursText,
    day.hasSantaPhotos && 'photos with Santa',
  ];

  return (
    <View accessible role="group" aria-label={label.filter(Boolean).join(', ')} style={styles.row}>
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="row" color={isToday ? 'primary' : 'text'}>
            {dayText}
          </AppText>
          {day.hasSantaPhotos && <Tag icon={Camera} tone="danger" text="Santa photos" />}
        </View>
        <AppText variant="secondary" color="secondaryText">
          {hoursText}
        </AppText>
      </View>
      <View style={styles.line}>
        {routes.map((route) => (
          <RouteBadge key={route.id} route={route} />
        ))}
      </View>
    </View>
  );
};

const useStyles = createUseStyles(({ isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: isLargeText ? undefined : 1, gap: SPACING.xxs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
}));

export default HolidayDayRow;
