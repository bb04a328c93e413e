import { View } from 'react-native';
import { RADII } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';

const SkeletonBlock = ({ width, height = 14, radius = RADII.badge }) => (
  <View style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.muted }} />
);

export default SkeletonBlock;
