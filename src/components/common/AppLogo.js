import { View } from 'react-native';
import Svg, { Polygon, Rect } from 'react-native-svg';
import { LOGO } from '../../config/logo.js';

const CORNER_RATIO = 0.24;

const AppLogo = ({ size = 40 }) => (
  <View
    aria-hidden
    style={{ width: size, height: size, overflow: 'hidden', borderRadius: size * CORNER_RATIO }}
  >
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} fill={LOGO.backgroundColor} />
      {LOGO.barTops.map((y) => (
        <Rect key={y} y={y} width={100} height={LOGO.barHeight} fill={LOGO.barColor} />
      ))}
      <Polygon points={LOGO.starPoints} fill={LOGO.starColor} />
    </Svg>
  </View>
);

export default AppLogo;
