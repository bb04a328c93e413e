import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { useIsPremium } from '../../hooks/premium/useIsPremium.js';
import { useSubscription } from '../../hooks/premium/useSubscription.js';
import { createUseStyles, useTheme } from '../../hooks/useTheme.js';
import AppLogo from '../common/AppLogo.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** Shows the rider's tier and leads to the Premium screen. */
const PremiumBanner = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { summary } = useSubscription();
  const title = useIsPremium() ? 'Premium is on' : 'Get Premium';

  return (
    <Touchable
      label={`${title}, ${summary}`}
      onPress={() => navigation.navigate('Premium')}
      style={styles.banner}
    >
      {!isLargeText && <AppLogo />}
      <View style={styles.text}>
        <AppText variant="heading" color="inverseText">
          {title}
        </AppText>
        <AppText variant="secondary" color="inverseSecondaryText">
          {summary}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="inverseSecondaryText" size={18} />
    </Touchable>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
  },
  text: { flex: 1, gap: SPACING.xxs },
}));

export default PremiumBanner;
