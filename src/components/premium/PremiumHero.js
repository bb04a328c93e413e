import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import AppLogo from '../common/AppLogo.js';
import AppText from '../common/AppText.js';
import TrackArtwork from './TrackArtwork.js';

const PremiumHero = ({ title, message }) => {
  const styles = useStyles();

  return (
    <View style={styles.hero}>
      <TrackArtwork />
      <AppLogo size={44} />
      <AppText isHeading variant="sheetTitle" color="inverseText" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="row" weight="regular" color="inverseSecondaryText">
        {message}
      </AppText>
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  hero: {
    gap: SPACING.xs,
    padding: SPACING.lg + SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.inverseSurface,
  },
  title: { marginTop: SPACING.md },
}));

export default PremiumHero;
