import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';

/** A pin whose tip is the center of the drawing, where a marker is anchored. */
const PinSymbol = () => {
  const { colors } = useTheme();

  return (
    <Svg width={40} height={96}>
      <Ellipse cx={20} cy={48} rx={8} ry={3} fill={colors.scrim} opacity={0.4} />
      <Path
        d="M20 48 C13 37 4 29 4 18 A16 16 0 0 1 36 18 C36 29 27 37 20 48 Z"
        fill={colors.primary}
        stroke={colors.inverseText}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={20} cy={18} r={5.5} fill={colors.inverseText} />
    </Svg>
  );
};

export default PinSymbol;
