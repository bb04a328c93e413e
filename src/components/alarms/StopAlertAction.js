import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useSelector } from 'react-redux';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate.js';
import { selectIsStopAlertOn } from '../../store/alarms/tripSelectors.js';
import ActionTile from '../common/ActionTile.js';

const StopAlertAction = () => {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const isOn = useSelector(selectIsStopAlertOn);

  return (
    <ActionTile
      icon={BellRing}
      text="Stop alert"
      label={`Stop alert, ${isOn ? 'on' : 'off'}`}
      tone={isOn ? 'info' : 'neutral'}
      onPress={() => requirePremium('stopAlert', () => navigation.navigate('StopAlert'))}
    />
  );
};

export default StopAlertAction;
