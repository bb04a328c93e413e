import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import PreviewBadge from './PreviewBadge.js';

/** A picture of the lock screen's trip, from the result of getLockScreenContent. */
const LockScreenPreview = ({ content }) => {
  const styles = useStyles();
  const { badge, routeText, title, subtitle, arrivalTime, statusText, fractionDone } = content;
  const primary = { color: 'inverseText', variant: 'countdown', maxScale: 1, numberOfLines: 1 };
  const secondary = {
    color: 'inverseSecondaryText',
    variant: 'secondary',
    maxScale: 1,
    numberOfLines: 1,
  };
  const label = ['Lock screen preview', routeText, title, subtitle, arrivalTime]
    .filter(Boolean)
    .join('. ');

  return (
    <View accessible role="img" aria-label={label} style={styles.activity}>
      <View style={styles.line}>
        <PreviewBadge badge={badge} fontSize={12} />
        <AppText {...secondary} style={styles.filling}>
          {routeText}
        </AppText>
      </View>
      <View style={styles.line}>
        <View style={styles.filling}>
          <AppText {...primary} numberOfLines={2}>
            {title}
          </AppText>
          <AppText {...secondary}>{subtitle}</AppText>
        </View>
        <View style={styles.arrival}>
          <AppText {...primary}>{arrivalTime}</AppText>
          <AppText {...secondary}>{statusText}</AppText>
        </View>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.progress,
            { width: `${fractionDone * 100}%`, backgroundColor: badge.color },
          ]}
        />
      </View>
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  activity: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: colors.inverseSurface,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  filling: { flex: 1 },
  arrival: { alignItems: 'flex-end' },
  track: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.outline },
  progress: { height: 4 },
}));

export default LockScreenPreview;
