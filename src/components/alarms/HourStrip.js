import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles, useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';

/** In the order of a service day, so the small hours follow the evening. */
const HOURS = Array.from({ length: 24 }, (_, index) => (index + 4) % 24);

const ITEM_WIDTH = 62;

const formatHour = (hour) => `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;

/** A scrolling row of the 24 hours that keeps the chosen one in its middle. */
const HourStrip = ({ hour, onChange }) => {
  const styles = useStyles();
  const itemWidth = ITEM_WIDTH * Math.max(1, useTheme().fontScale);
  const scrollRef = useRef(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    const x = SPACING.sm + (HOURS.indexOf(hour) + 0.5) * itemWidth - width / 2;
    scrollRef.current.scrollTo({ x: Math.max(0, x), animated: false });
  }, [hour, itemWidth, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Hour"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      contentContainerStyle={styles.content}
    >
      {HOURS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === hour}
          label={formatHour(option)}
          onPress={() => onChange(option)}
          style={[styles.item, { width: itemWidth }, option === hour && styles.selected]}
        >
          <AppText
            variant="label"
            weight="semibold"
            color={option === hour ? 'primary' : 'secondaryText'}
          >
            {formatHour(option)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  content: { padding: SPACING.sm },
  item: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.primaryTint },
}));

export default HourStrip;
