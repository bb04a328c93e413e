import { FlexWidget } from 'react-native-android-widget';
import { RADII, SPACING } from '../../config/theme.js';
import WidgetText from './WidgetText.js';

/**
 * A route's next times: on two lines when `isSmall`, and otherwise on one, with stopName. The widget
 * can be 30 minutes old, so no time is stressed as the next one, and none is filled like a live one.
 */
const DepartureRow = ({
  row: { badge, headsign, times },
  stopName,
  timeCount,
  isSmall,
  palette,
}) => (
  <FlexWidget style={isSmall ? styles.smallRow : styles.mediumRow}>
    <FlexWidget style={{ ...styles.route, ...(!isSmall && styles.fillWidth) }}>
      <FlexWidget
        style={{
          ...(isSmall ? styles.smallBadge : styles.mediumBadge),
          backgroundColor: badge.color,
          borderRadius: badge.cornerRadius,
        }}
      >
        <WidgetText
          text={badge.text}
          size={isSmall ? 10 : 12}
          weight="bold"
          color={badge.textColor}
        />
      </FlexWidget>
      <FlexWidget>
        <WidgetText
          text={headsign}
          size={isSmall ? 12 : 14}
          weight="semibold"
          color={palette.text}
        />
        {!isSmall && <WidgetText text={stopName} size={11} color={palette.secondaryText} />}
      </FlexWidget>
    </FlexWidget>
    <FlexWidget style={styles.times}>
      {times.slice(0, timeCount).map((time, index) => (
        <FlexWidget
          key={index}
          style={{ ...styles.time, height: isSmall ? 22 : 28, borderColor: palette.outline }}
        >
          <WidgetText text={time} size={14} weight="semibold" color={palette.text} />
        </FlexWidget>
      ))}
    </FlexWidget>
  </FlexWidget>
);

const CENTERED = { alignItems: 'center', justifyContent: 'center' };

const styles = {
  smallRow: { flexGap: 3 },
  mediumRow: { flexDirection: 'row', alignItems: 'center', width: 'match_parent' },
  route: { flexDirection: 'row', alignItems: 'center', flexGap: 6 },
  fillWidth: { flex: 1, width: 0, marginRight: SPACING.xs },
  smallBadge: { ...CENTERED, paddingHorizontal: 5, height: 15 },
  mediumBadge: { ...CENTERED, width: 42, height: 24 },
  times: { flexDirection: 'row', flexGap: SPACING.xs },
  time: { ...CENTERED, width: 46, borderWidth: 1, borderRadius: RADII.badge },
};

export default DepartureRow;
