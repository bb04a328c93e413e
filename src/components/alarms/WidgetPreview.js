import { View } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../../config/theme.js';
import { describeWidgetColumn } from '../../domain/widgetTimeline.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import WidgetPreviewColumn from './WidgetPreviewColumn.js';

/** A picture of a "small" or "medium" widget at its real size, from an entry's content. */
const WidgetPreview = ({ content, size }) => {
  const styles = useStyles();
  const { notice, footer } = content;
  const columns = content.columns.slice(0, size === 'small' ? 1 : 2);
  const sentences = notice
    ? [notice.title, notice.message]
    : [...columns.map(describeWidgetColumn), footer];

  return (
    <View
      accessible
      role="img"
      aria-label={[`Preview of the ${size} widget`, ...sentences].join('. ')}
      style={[styles.widget, styles[size]]}
    >
      {notice ? (
        <View style={styles.notice}>
          <AppText variant="row" weight="bold" maxScale={1}>
            {notice.title}
          </AppText>
          <AppText variant="secondary" color="secondaryText" maxScale={1}>
            {notice.message}
          </AppText>
        </View>
      ) : (
        <>
          <View style={styles.columns}>
            {columns.map((column, index) => (
              <WidgetPreviewColumn key={index} column={column} />
            ))}
          </View>
          <AppText
            variant="caption"
            weight="regular"
            color="secondaryText"
            maxScale={1}
            numberOfLines={1}
            style={styles.footer}
          >
            {footer}
          </AppText>
        </>
      )}
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  widget: {
    height: 158,
    padding: SPACING.md + SPACING.xxs,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  small: { width: 158 },
  medium: { width: '100%', maxWidth: 338 },
  notice: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  footer: { fontSize: 11 },
}));

export default WidgetPreview;
