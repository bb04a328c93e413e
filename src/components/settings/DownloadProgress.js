import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import { formatBytes } from '../../utils/formatBytes.js';
import AppText from '../common/AppText.js';

/** A compressed response has no total. Its bar approaches the end, and is half full at this size. */
const HALFWAY_BYTES = 400_000;

const DownloadProgress = ({ progress: { receivedBytes, totalBytes } }) => {
  const styles = useStyles();
  const percent = Math.min(
    100,
    Math.round((100 * receivedBytes) / (totalBytes || receivedBytes + HALFWAY_BYTES)),
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Downloading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={totalBytes ? percent : undefined}
      style={styles.progress}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <AppText variant="secondary" color="secondaryText">
        {receivedBytes > 0 ? `Downloading… ${formatBytes(receivedBytes)}` : 'Downloading…'}
      </AppText>
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  progress: { gap: SPACING.sm, padding: SPACING.lg },
  track: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.muted },
  bar: { minWidth: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));

export default DownloadProgress;
