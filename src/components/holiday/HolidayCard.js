import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles, useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** The red card that leads to the holiday service screen while a vehicle is running. */
const HolidayCard = ({ title, subtitle, style }) => {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();

  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate('HolidayService')}
      style={[styles.card, style]}
    >
      {!isLargeText && <Icon icon={Snowflake} color="onHoliday" size={22} style={styles.tile} />}
      <View style={styles.text}>
        <AppText variant="heading" color="onHoliday">
          {title}
        </AppText>
        <AppText variant="secondary" color="onHoliday">
          {subtitle}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="onHoliday" size={18} />
    </Touchable>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.holiday,
  },
  tile: { padding: 9, borderRadius: RADII.chip, backgroundColor: colors.holidayDark },
  text: { flex: 1 },
}));

export default HolidayCard;
