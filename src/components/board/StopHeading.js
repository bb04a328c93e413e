import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { getOutageTitle } from '../../domain/alerts/alertSummary.js';
import { formatWalk } from '../../domain/boards/walkTime.js';
import { getStepFreeText, getStopKind } from '../../domain/stops/stopText.js';
import { useElevatorOutages } from '../../hooks/alerts/useAlerts.js';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';
import StopFacts from './StopFacts.js';
import WalkLabel from './WalkLabel.js';

/** A stop's name, facts and walk. It is a button when onPress is given; other props go to it. */
const StopHeading = ({ board: { stop, walk, isFavorite }, onPress, ...props }) => {
  const { fontScale, isLargeText } = useTheme();
  // Beside the walk, an enlarged "Washington/Wells" does not fit a narrow phone.
  const isStacked = (useIsNarrowWindow() && fontScale > 1) || isLargeText;
  const outage = useElevatorOutages().get(stop.id)?.[0];
  const content = (
    <>
      <View style={styles.text}>
        <View style={styles.name}>
          {isFavorite && <Icon icon={Star} color="favorite" fill="favorite" size={16} />}
          <AppText isHeading variant="heading" style={styles.shrinking}>
            {stop.name}
          </AppText>
        </View>
        <StopFacts stop={stop} />
        {isStacked && <WalkLabel walk={walk} />}
      </View>
      {!isStacked && <WalkLabel walk={walk} />}
      {onPress && !isLargeText && <Icon icon={ChevronRight} color="secondaryText" size={17} />}
    </>
  );
  if (!onPress) return <View style={styles.heading}>{content}</View>;

  const label = [
    stop.name,
    isFavorite && 'favorite',
    getStopKind(stop),
    outage ? getOutageTitle(outage) : getStepFreeText(stop),
    walk && formatWalk(walk),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.heading} {...props}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md + SPACING.xxs,
    paddingRight: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  text: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrinking: { flexShrink: 1 },
});

export default StopHeading;
