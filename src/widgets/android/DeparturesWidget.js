import { FlexWidget } from 'react-native-android-widget';
import { RADII, SPACING, TOUCH_TARGET } from '../../config/theme.js';
import {
  describeWidgetLine,
  getWidgetTimeCount,
  listWidgetLines,
} from '../../domain/widgets/widgetLines.js';
import DepartureRow from './DepartureRow.js';
import WidgetMessage from './WidgetMessage.js';
import WidgetText from './WidgetText.js';

/** In dp. */
const MIN_MEDIUM_WIDTH = 260;
const MIN_LINE_HEIGHTS = { small: 46, medium: 38 };

/** Draws an entry's content from buildWidgetTimeline. The library calls it as a plain function: no hooks. */
const DeparturesWidget = ({ content, width, height, palette }) => {
  const { notice, ageText } = content;
  const isSmall = width < MIN_MEDIUM_WIDTH;
  const lineHeight = isSmall ? MIN_LINE_HEIGHTS.small : MIN_LINE_HEIGHTS.medium;
  const lineCount = Math.max(1, Math.floor((height - TOUCH_TARGET) / lineHeight));
  const lines = listWidgetLines(content, isSmall).slice(0, lineCount);
  const title = isSmall && !notice ? content.firstStop.stopName : content.title;

  return (
    <FlexWidget style={{ ...styles.widget, backgroundColor: palette.surface }}>
      <FlexWidget
        clickAction="REFRESH"
        accessibilityLabel={[title, ageText, 'Refresh'].filter(Boolean).join('. ')}
        style={{ ...styles.header, backgroundColor: palette.header }}
      >
        <FlexWidget style={styles.heading}>
          <WidgetText text={title} size={13} weight="bold" color={palette.onHeader} />
          {!notice && (
            <WidgetText text={ageText} size={isSmall ? 10 : 12} color={palette.onHeader} />
          )}
        </FlexWidget>
        {!isSmall && <WidgetText text="Refresh" size={13} weight="bold" color={palette.onHeader} />}
      </FlexWidget>
      {lines.map((line, index) => (
        <FlexWidget
          key={index}
          clickAction="OPEN_URI"
          clickActionData={{ uri: line.url }}
          accessibilityLabel={describeWidgetLine(line)}
          style={{
            ...styles.line,
            ...(index > 0 && { borderTopWidth: 1, borderTopColor: palette.divider }),
          }}
        >
          {line.row ? (
            <DepartureRow
              row={line.row}
              stopName={line.title}
              timeCount={getWidgetTimeCount(width)}
              isSmall={isSmall}
              palette={palette}
            />
          ) : (
            <WidgetMessage title={line.title} message={line.message} palette={palette} />
          )}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
};

const styles = {
  widget: { width: 'match_parent', height: 'match_parent', borderRadius: RADII.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    width: 'match_parent',
    height: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  heading: { flex: 1, width: 0 },
  line: {
    flex: 1,
    justifyContent: 'center',
    width: 'match_parent',
    height: 0,
    paddingHorizontal: SPACING.md,
  },
};

export default DeparturesWidget;
