import Svg, { ClipPath, Defs, G, Polygon, Rect } from 'react-native-svg';
import { LOGO } from '../../config/logo.js';

const AppLogo = ({ size = 40 }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
    <Defs>
      <ClipPath id="logoOutline">
        <Rect width={100} height={100} rx={24} />
      </ClipPath>
    </Defs>
    <G clipPath="url(#logoOutline)">
      <Rect width={100} height={100} fill={LOGO.backgroundColor} />
      {LOGO.barTops.map((y) => (
        <Rect key={y} y={y} width={100} height={LOGO.barHeight} fill={LOGO.barColor} />
      ))}
      <Polygon points={LOGO.starPoints} fill={LOGO.starColor} />
    </G>
  </Svg>
);

export default AppLogo;
