import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';

/** A decorative lucide icon. `color` and `fill` are color tokens. It grows with text unless isFixedSize. */
const Icon = ({
  icon: Glyph,
  size = 20,
  color = 'text',
  fill,
  strokeWidth = 2,
  isFixedSize,
  style,
}) => {
  const { colors, scaleIcon } = useTheme();

  return (
    <View aria-hidden style={style}>
      <Glyph
        size={isFixedSize ? size : scaleIcon(size)}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
};

export default Icon;
