import BusFront from 'lucide-react-native/icons/bus-front';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';
import { getReadableTextColor } from '../../utils/color.js';

const SIZE = 60;
const CENTER = SIZE / 2;
const ICONS = { bus: BusFront, rail: TramFront, commuter: TrainFront };

/** A vehicle on the map. Its arrow points along `bearing`, in degrees from north, when that is known. */
const VehicleSymbol = ({ mode, color, bearing, icon: Glyph = ICONS[mode] }) => {
  const ringColor = useTheme().colors.inverseText;

  return (
    <View style={styles.symbol}>
      <Svg
        width={SIZE}
        height={SIZE}
        style={[styles.disc, { transform: [{ rotate: `${bearing ?? 0}deg` }] }]}
      >
        <Circle cx={CENTER} cy={CENTER} r={29} fill={color} fillOpacity={0.16} />
        {Number.isFinite(bearing) && (
          <Path
            d="M30 1.5 L38 11.5 L22 11.5 Z"
            fill={color}
            stroke={ringColor}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        <Circle cx={CENTER} cy={CENTER} r={16} fill={color} stroke={ringColor} strokeWidth={3} />
      </Svg>
      <View>
        <Glyph size={17} color={getReadableTextColor(color)} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  symbol: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute' },
});

export default VehicleSymbol;
