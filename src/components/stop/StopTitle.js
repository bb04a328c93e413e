import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import StopFacts from '../board/StopFacts.js';
import WalkLabel from '../board/WalkLabel.js';
import AppText from '../common/AppText.js';

/** Longer names, mostly intersections, take the smaller title. */
const MAX_LARGE_TITLE_LENGTH = 14;

const StopTitle = ({ stop, walk }) => {
  const { isLargeText } = useTheme();

  return (
    <View style={isLargeText ? styles.stacked : styles.inline}>
      <View style={[styles.text, !isLargeText && styles.growing]}>
        <AppText
          isHeading
          variant={stop.name.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'title'}
        >
          {stop.name}
        </AppText>
        <StopFacts stop={stop} hideOutage />
      </View>
      <WalkLabel walk={walk} />
    </View>
  );
};

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { gap: SPACING.xs },
  text: { gap: SPACING.xxs },
  growing: { flex: 1 },
});

export default StopTitle;
