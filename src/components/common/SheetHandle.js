import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';

const SheetHandle = () => <View style={useStyles().handle} />;

const useStyles = createUseStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
}));

export default SheetHandle;
