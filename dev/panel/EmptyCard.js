import { View } from 'react-native';
import AppText from '../../src/components/common/AppText.js';
import { RADII, SPACING } from '../../src/config/theme.js';
import { createUseStyles } from '../../src/hooks/useTheme.js';

const EmptyCard = ({ text }) => {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <AppText variant="secondary" color="secondaryText">
        {text}
      </AppText>
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));

export default EmptyCard;
