import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useSelector } from 'react-redux';
import AlarmCard from '../components/alarms/AlarmCard.js';
import BackgroundRefreshNotice from '../components/alarms/BackgroundRefreshNotice.js';
import ExactAlarmNotice from '../components/alarms/ExactAlarmNotice.js';
import NotificationNotice from '../components/alarms/NotificationNotice.js';
import EmptyState from '../components/common/EmptyState.js';
import Footnote from '../components/common/Footnote.js';
import IconButton from '../components/common/IconButton.js';
import Notice from '../components/common/Notice.js';
import Screen from '../components/common/Screen.js';
import { useIsPremium } from '../hooks/premium/useIsPremium.js';
import { usePremiumGate } from '../hooks/premium/usePremiumGate.js';
import { selectAlarms } from '../store/alarms/alarmsSlice.js';

const AlarmsScreen = ({ navigation }) => {
  const alarms = useSelector(selectAlarms);
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  const addAlarm = () =>
    requirePremium('alarms', () => navigation.navigate('Search', { purpose: 'alarm' }));

  if (alarms.length === 0) {
    return (
      <Screen title="Alarms">
        <EmptyState
          icon={AlarmClock}
          title={isPremium ? 'No alarms yet' : 'Alarms come with Premium'}
          message="Pick a bus or train, and Catch 312 tells you when it’s time to leave."
          actions={[
            isPremium
              ? { label: 'New alarm', icon: Plus, onPress: addAlarm }
              : { label: 'See Premium', onPress: addAlarm },
          ]}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Alarms"
      actions={<IconButton icon={Plus} label="New alarm" onPress={addAlarm} />}
    >
      {isPremium ? (
        <>
          <NotificationNotice subject="your alarms" />
          <ExactAlarmNotice />
          <BackgroundRefreshNotice message="Alarms still ring, but open the app once a week to keep them set." />
        </>
      ) : (
        <Notice
          icon={Sparkles}
          title="Your alarms are paused."
          message="They’re saved, and ring again with Premium."
          onPress={() => navigation.navigate('Premium', { feature: 'alarms' })}
        />
      )}
      {alarms.map((alarm) => (
        <AlarmCard key={alarm.id} alarm={alarm} />
      ))}
      <Footnote>
        Alarms ring even when the app is closed, by the timetable. Whenever Catch 312 refreshes,
        they move to the live time. They’re notifications, so a silenced phone only vibrates.
      </Footnote>
    </Screen>
  );
};

export default AlarmsScreen;
