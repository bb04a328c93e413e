import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useSelector } from 'react-redux';
import { isScheduleExpired } from '../../domain/boards/offlineSchedule.js';
import { useIsPremium } from '../../hooks/premium/useIsPremium.js';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate.js';
import { useNow } from '../../hooks/useNow.js';
import { selectOfflineSchedule } from '../../store/boards/offlineScheduleSlice.js';
import { formatDate } from '../../utils/chicagoTime.js';
import ListRow from '../common/ListRow.js';

function getSubtitle({ summary, progress }, isPremium, now) {
  if (progress) return 'Downloading…';
  if (!summary) return 'L times with no signal';
  if (!isPremium) return 'Paused without Premium';
  return isScheduleExpired(summary, now)
    ? 'Expired. Update it to use it.'
    : `Valid through ${formatDate(summary.validThrough)}`;
}

const OfflineScheduleRow = () => {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const offlineSchedule = useSelector(selectOfflineSchedule);
  const subtitle = getSubtitle(offlineSchedule, useIsPremium(), useNow());
  const openScreen = () => navigation.navigate('OfflineSchedule');
  // After a lapse, the rider can still reach the file to remove it.
  const handlePress = offlineSchedule.summary
    ? openScreen
    : () => requirePremium('offlineSchedule', openScreen);

  return (
    <ListRow icon={Download} title="Offline L schedule" subtitle={subtitle} onPress={handlePress} />
  );
};

export default OfflineScheduleRow;
