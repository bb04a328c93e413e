import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import { formatBytes } from '../../utils/text.js';
import AppText from '../common/AppText.js';

/** totalBytes is null until the response begins. */
const DownloadProgress = ({ progress: { receivedBytes, totalBytes } }) => {
  const styles = useStyles();
  const percent = totalBytes ? Math.min(100, Math.round((100 * receivedBytes) / totalBytes)) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Downloading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <AppText variant="secondary" color="secondaryText">
        {totalBytes
          ? `Downloading… ${formatBytes(receivedBytes)} of ${formatBytes(totalBytes)}`
          : 'Downloading…'}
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
