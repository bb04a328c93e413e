import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import PinSymbol from '../map/PinSymbol.js';
import RiderSymbol from '../map/RiderSymbol.js';
import DotSymbol from './DotSymbol.js';

const styles = StyleSheet.create({
  // The lower half of the pin's drawing is empty.
  pin: { height: 52, overflow: 'hidden' },
});

export const MAP_SYMBOLS = [
  { symbol: <RiderSymbol />, title: 'You', subtitle: 'Where your walk times start' },
  {
    symbol: <DotSymbol size={14} fill="inverseText" stroke="text" />,
    title: 'Station',
    subtitle: 'Tap it for transfers and departures',
  },
  {
    symbol: <DotSymbol size={12} fill="inverseText" stroke="primary" />,
    title: 'Bus stop',
    subtitle: 'Appears as you zoom in',
  },
  {
    symbol: <DotSymbol size={20} fill="inverseText" stroke="primary" strokeWidth={4} />,
    title: 'Selected stop',
    subtitle: 'The stop whose times you are seeing',
  },
  {
    symbol: (
      <DotSymbol size={22} fill="tooLate" strokeWidth={0}>
        <AppText variant="label" weight="bold" color="onPrimary" maxScale={1}>
          !
        </AppText>
      </DotSymbol>
    ),
    title: 'Elevator out here',
    subtitle: 'Shown with the Step-free filter on',
  },
  {
    symbol: (
      <View style={styles.pin}>
        <PinSymbol />
      </View>
    ),
    title: 'Chosen place',
    subtitle: 'A starting point that you pick yourself',
  },
  {
    symbol: <Icon icon={LocateFixed} color="primary" />,
    title: 'Recenter',
    subtitle: 'Brings the map back to the vehicle',
  },
];
