import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate.js';
import IconButton from '../common/IconButton.js';

/** Opens a new alarm for the stop. Other props go to IconButton. */
const AlarmButton = ({ stopId, ...buttonProps }) => {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();

  return (
    <IconButton
      icon={AlarmClock}
      label="Set an alarm"
      variant="floating"
      onPress={() => requirePremium('alarms', () => navigation.push('AlarmEditor', { stopId }))}
      {...buttonProps}
    />
  );
};

export default AlarmButton;
