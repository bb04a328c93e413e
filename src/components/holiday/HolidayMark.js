import Snowflake from 'lucide-react-native/icons/snowflake';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import Icon from '../common/Icon.js';

/** Marks a departure of the holiday train or bus. Decorative: the departure's label must say so. */
const HolidayMark = ({ size = 11, style }) => (
  <View style={[useStyles().mark, style]}>
    <Icon icon={Snowflake} color="onHoliday" size={size} strokeWidth={2.4} />
  </View>
);

const useStyles = createUseStyles(({ colors }) => ({
  mark: { padding: SPACING.xxs, borderRadius: RADII.pill, backgroundColor: colors.holiday },
}));

export default HolidayMark;
