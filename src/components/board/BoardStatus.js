import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { formatUpdateTime } from '../../domain/boards/departureText.js';
import { useNow } from '../../hooks/useNow.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

function getUpdateText({ updatedAt, isStale, isUnreachable, problem }, now) {
  if (!updatedAt) return null;
  const time = formatUpdateTime(updatedAt, now);
  if (isStale || isUnreachable) return `Last updated ${time}`;
  return problem ? `Updated ${time}` : `Live as of ${time}`;
}

/** "Live as of 8:12 · near Clark & Belmont", after a green dot while the times are live. */
const BoardStatus = ({ connection, originText }) => {
  const styles = useStyles();
  const updateText = getUpdateText(connection, useNow());
  const isLive = Boolean(updateText) && !connection.problem && !connection.isStale;
  const text = [updateText, originText].filter(Boolean).join(' · ');
  if (!text) return null;

  return (
    <View style={styles.status}>
      {isLive && <View style={styles.liveDot} />}
      {Boolean(updateText) && !isLive && (
        <Icon
          icon={connection.problem === 'offline' ? WifiOff : Clock}
          color="secondaryText"
          size={13}
        />
      )}
      <AppText variant="secondary" color="secondaryText" style={styles.text}>
        {text[0].toUpperCase() + text.slice(1)}
      </AppText>
    </View>
  );
};

const useStyles = createUseStyles(({ colors, scaleIcon }) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
  liveDot: {
    width: scaleIcon(8),
    height: scaleIcon(8),
    borderRadius: RADII.pill,
    backgroundColor: colors.live,
  },
  text: { flexShrink: 1 },
}));

export default BoardStatus;
