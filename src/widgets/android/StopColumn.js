import { FlexWidget } from 'react-native-android-widget';
import { SPACING } from '../../config/theme.js';
import { describeWidgetColumn } from '../../domain/widgetTimeline.js';
import WidgetText from './WidgetText.js';

const StopColumn = ({ column, colors }) => (
  <FlexWidget
    clickAction="OPEN_URI"
    clickActionData={{ uri: column.url }}
    accessibilityLabel={describeWidgetColumn(column)}
    style={styles.column}
  >
    <WidgetText text={column.stopName} size={14} weight="700" color={colors.text} />
    {column.rows.map(({ badge, headsign, times }) => (
      <FlexWidget key={badge.text + headsign}>
        <FlexWidget style={styles.line}>
          <WidgetText
            text={badge.text}
            size={10}
            weight="700"
            color={badge.textColor}
            style={{
              ...styles.badge,
              backgroundColor: badge.color,
              borderRadius: badge.cornerRadius,
            }}
          />
          <WidgetText text={headsign} size={12} weight="500" color={colors.text} />
        </FlexWidget>
        <FlexWidget style={styles.line}>
          <WidgetText text={times[0]} size={15} weight="700" color={colors.text} />
          <WidgetText
            text={times.slice(1).join('  ')}
            size={13}
            weight="500"
            color={colors.secondaryText}
          />
        </FlexWidget>
      </FlexWidget>
    ))}
    {column.rows.length === 0 && (
      <WidgetText text={column.emptyText} size={13} color={colors.secondaryText} maxLines={3} />
    )}
  </FlexWidget>
);

const styles = {
  column: { flex: 1, flexGap: SPACING.xs, width: 0, height: 'match_parent' },
  line: { flexDirection: 'row', alignItems: 'center', flexGap: 5 },
  badge: { paddingHorizontal: 5, paddingVertical: 1 },
};

export default StopColumn;
