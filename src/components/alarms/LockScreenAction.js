import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useSelector } from 'react-redux';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate.js';
import { selectIsLockScreenOn } from '../../store/alarms/tripSelectors.js';
import ActionTile from '../common/ActionTile.js';

const LockScreenAction = () => {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const isOn = useSelector(selectIsLockScreenOn);

  return (
    <ActionTile
      icon={Smartphone}
      text="Lock screen"
      label={`Lock screen, ${isOn ? 'on' : 'off'}`}
      tone={isOn ? 'info' : 'neutral'}
      onPress={() => requirePremium('lockScreen', () => navigation.navigate('LockScreen'))}
    />
  );
};

export default LockScreenAction;
