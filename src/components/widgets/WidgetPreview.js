import { useState } from 'react';
import { View } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../../config/theme.js';
import { WIDGET_PALETTES } from '../../config/widgets.js';
import {
  describeWidgetLine,
  getWidgetTimeCount,
  listWidgetLines,
} from '../../domain/widgets/widgetLines.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import WidgetPreviewLine from './WidgetPreviewLine.js';

const MEDIUM_WIDTH = 338;
const MARGIN = 14;

const CAPTION = { variant: 'caption', maxScale: 1, numberOfLines: 1 };

/** A picture of a "small" or "medium" widget at its real size, from an entry's content. */
const WidgetPreview = ({ content, size }) => {
  const styles = useStyles();
  const [width, setWidth] = useState(MEDIUM_WIDTH);
  const { notice, ageText } = content;
  const isSmall = size === 'small';
  const title = isSmall && !notice ? content.firstStop.stopName : content.title;
  const lines = listWidgetLines(content, isSmall);
  const sentences = [
    `Preview of the ${size} widget`,
    title,
    ...lines.map(describeWidgetLine),
    ageText,
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={sentences.filter(Boolean).join('. ')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.widget, styles[size]]}
    >
      <View style={styles.header}>
        <AppText {...CAPTION} weight="bold" style={styles.title}>
          {title}
        </AppText>
        {!isSmall && !notice && (
          <AppText {...CAPTION} style={styles.headerAge}>
            {ageText}
          </AppText>
        )}
      </View>
      {lines.map((line, index) => (
        <View key={index} style={[styles.line, !isSmall && index > 0 && styles.divided]}>
          <WidgetPreviewLine line={line} timeCount={getWidgetTimeCount(width)} isSmall={isSmall} />
        </View>
      ))}
      {isSmall && !notice && (
        <AppText {...CAPTION} color="secondaryText" style={styles.footerAge}>
          {ageText}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  widget: {
    height: 158,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  small: { width: 158 },
  medium: { width: '100%', maxWidth: MEDIUM_WIDTH, paddingBottom: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: MARGIN,
    paddingTop: 9,
    paddingBottom: 6,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: WIDGET_PALETTES.light.header,
  },
  title: { flex: 1, fontSize: 13, color: WIDGET_PALETTES.light.onHeader },
  headerAge: { fontSize: 11, color: WIDGET_PALETTES.light.onHeader },
  line: { flex: 1, justifyContent: 'center', marginHorizontal: MARGIN },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  footerAge: { fontSize: 10, marginLeft: MARGIN, marginBottom: SPACING.sm },
}));

export default WidgetPreview;
