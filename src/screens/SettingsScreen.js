import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import Card from '../components/common/Card.js';
import Footnote from '../components/common/Footnote.js';
import ListRow from '../components/common/ListRow.js';
import Screen from '../components/common/Screen.js';
import SectionLabel from '../components/common/SectionLabel.js';
import OfflineScheduleRow from '../components/settings/OfflineScheduleRow.js';
import PremiumBanner from '../components/settings/PremiumBanner.js';
import TelemetrySwitch from '../components/settings/TelemetrySwitch.js';
import WalkingSettings from '../components/settings/WalkingSettings.js';
import { useServices } from '../hooks/useServices.js';

const SettingsScreen = ({ navigation }) => {
  const { appShell } = useServices();

  return (
    <Screen isTab title="Settings">
      <PremiumBanner />

      <SectionLabel>Walking</SectionLabel>
      <WalkingSettings />

      <SectionLabel>Your rides</SectionLabel>
      <Card isList>
        <ListRow
          icon={AlarmClock}
          title="Alarms"
          subtitle="Reminders before your departures"
          onPress={() => navigation.navigate('Alarms')}
        />
        <ListRow
          icon={LayoutGrid}
          title="Widgets"
          subtitle="How to add one to your home screen"
          onPress={() => navigation.navigate('WidgetHelp')}
        />
        <OfflineScheduleRow />
        <ListRow
          icon={Users}
          title="Follow a shared trip"
          subtitle="Enter the code that someone sent you"
          onPress={() => navigation.navigate('SharedTripEntry')}
        />
      </Card>

      <SectionLabel>Privacy and about</SectionLabel>
      <Card isList>
        <TelemetrySwitch />
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          subtitle="What stays on your phone"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Info}
          title="About"
          subtitle="Data sources and credits"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <Footnote isCentered>{`Catch 312 version ${appShell.version}`}</Footnote>
    </Screen>
  );
};

export default SettingsScreen;
