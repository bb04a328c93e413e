import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';

const PageDots = ({ pageIndex, pageCount }) => {
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: SPACING.sm },
  dot: {
    width: 7,
    height: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  currentDot: { width: 22, backgroundColor: colors.primary, opacity: 1 },
}));

export default PageDots;
