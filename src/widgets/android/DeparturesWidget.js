import { FlexWidget } from 'react-native-android-widget';
import { RADII, SPACING } from '../../config/theme.js';
import StopColumn from './StopColumn.js';
import WidgetText from './WidgetText.js';

/** In dp; a widget of three or more cells. */
const MIN_TWO_COLUMN_WIDTH = 240;

/** Draws an entry's content from buildWidgetTimeline. The library calls it as a plain function: no hooks. */
const DeparturesWidget = ({ content, width, colors }) => {
  const { notice, footer, url } = content;
  const style = { ...styles.widget, backgroundColor: colors.surface };

  if (notice) {
    return (
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: url }}
        accessibilityLabel={`${notice.title}. ${notice.message}`}
        style={{ ...style, ...styles.notice }}
      >
        <WidgetText text={notice.title} size={15} weight="700" color={colors.text} maxLines={2} />
        <WidgetText text={notice.message} size={13} color={colors.secondaryText} maxLines={3} />
      </FlexWidget>
    );
  }

  const columns = content.columns.slice(0, width < MIN_TWO_COLUMN_WIDTH ? 1 : 2);
  return (
    <FlexWidget style={style}>
      <FlexWidget style={styles.columns}>
        {columns.map((column, index) => (
          <StopColumn key={index} column={column} colors={colors} />
        ))}
      </FlexWidget>
      <FlexWidget
        clickAction="REFRESH"
        accessibilityLabel={`${footer}. Refresh`}
        style={styles.footer}
      >
        <FlexWidget style={styles.footerText}>
          <WidgetText text={footer} size={11} color={colors.secondaryText} maxLines={2} />
        </FlexWidget>
        <WidgetText text="Refresh" size={12} weight="700" color={colors.primary} />
      </FlexWidget>
    </FlexWidget>
  );
};

const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
  },
  notice: { justifyContent: 'center', flexGap: SPACING.xs },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexGap: SPACING.lg,
    width: 'match_parent',
    height: 0,
    paddingTop: SPACING.md,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: SPACING.xs,
    width: 'match_parent',
    height: 44,
  },
  footerText: { flex: 1, width: 0 },
};

export default DeparturesWidget;
