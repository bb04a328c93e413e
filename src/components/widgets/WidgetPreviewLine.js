import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import PreviewBadge from './PreviewBadge.js';

const ONE_LINE = { maxScale: 1, numberOfLines: 1 };

/** Draws an item of listWidgetLines. */
const WidgetPreviewLine = ({ line: { title, row, message }, timeCount, isSmall }) => {
  const styles = useStyles();

  if (!row) {
    return (
      <View>
        {Boolean(title) && (
          <AppText variant="label" weight="semibold" maxScale={1}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color="secondaryText" maxScale={1}>
          {message}
        </AppText>
      </View>
    );
  }

  return (
    <View style={isSmall ? styles.smallRow : styles.mediumRow}>
      <View style={[styles.route, !isSmall && styles.fill]}>
        <PreviewBadge
          badge={row.badge}
          fontSize={isSmall ? 10 : 12}
          style={isSmall ? styles.smallBadge : styles.mediumBadge}
        />
        <View style={styles.fill}>
          <AppText {...ONE_LINE} variant={isSmall ? 'caption' : 'label'} weight="semibold">
            {row.headsign}
          </AppText>
          {!isSmall && (
            <AppText {...ONE_LINE} variant="caption" color="secondaryText" style={styles.stopName}>
              {title}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.times}>
        {row.times.slice(0, timeCount).map((time, index) => (
          <View
            key={index}
            style={[styles.time, isSmall && styles.smallTime, index === 0 && styles.firstTime]}
          >
            <AppText
              {...ONE_LINE}
              variant="label"
              weight={index === 0 ? 'bold' : 'medium'}
              color={index === 0 ? 'text' : 'secondaryText'}
            >
              {time}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  smallRow: { gap: 3 },
  mediumRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  route: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  smallBadge: { minWidth: 32, paddingVertical: 0 },
  mediumBadge: { minWidth: 38, height: 24 },
  stopName: { fontSize: 11 },
  times: { flexDirection: 'row', gap: SPACING.xs },
  time: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 46,
    height: 28,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.badge,
  },
  smallTime: { width: 56, height: 22 },
  firstTime: { borderColor: colors.outline },
}));

export default WidgetPreviewLine;
