import { View } from 'react-native';
import { createUseStyles } from '../../hooks/useTheme.js';

const Divider = () => <View style={useStyles().divider} />;

const useStyles = createUseStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));

export default Divider;
