import Card from '../../src/components/common/Card.js';
import Chip from '../../src/components/common/Chip.js';
import ChipGroup from './ChipGroup.js';
import FakeChoice from './FakeChoice.js';
import FakeSwitch from './FakeSwitch.js';
import { useRiderSurroundings } from './useRiderSurroundings.js';

const NOTIFICATION_OPTIONS = { undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied' };

/** The system settings that can keep the app from delivering something. */
const CAPABILITIES = [
  {
    title: 'Allows notifications when asked',
    fakeName: 'notifications',
    field: 'promptAnswer',
    onValue: 'granted',
    offValue: 'denied',
  },
  {
    title: 'Exact alarms',
    fakeName: 'notifications',
    field: 'requiresExactAlarmOptIn',
    onValue: false,
    offValue: true,
  },
  { title: 'Live Activities', fakeName: 'lockScreen', field: 'isAllowed' },
  { title: 'Background refresh', fakeName: 'backgroundRefresh', field: 'isAvailable' },
  { title: 'Push', fakeName: 'push', field: 'isAvailable' },
  { title: 'Free storage', fakeName: 'files', field: 'hasFreeSpace' },
];

const PhoneSection = ({ preview, scenario }) => {
  const { services } = preview;
  const { routes, trip } = useRiderSurroundings(preview);

  return (
    <Card isList>
      <ChipGroup title="The app">
        <Chip text="Restart" onPress={preview.restartApp} />
        <Chip text="Reinstall" onPress={preview.reinstallApp} />
        <Chip text="Run background tasks" onPress={preview.runBackgroundTasks} />
        <Chip
          text="Push a detour message"
          onPress={() => scenario.pushDetour(trip?.routeId ?? routes[0].id)}
        />
      </ChipGroup>
      <FakeSwitch fake={services.lifecycle} field="isForeground" title="In the foreground" />
      <FakeChoice
        fake={services.notifications}
        field="permission"
        title="Notification permission"
        options={NOTIFICATION_OPTIONS}
        onChanged={preview.refreshApp}
      />
      {CAPABILITIES.map(({ fakeName, ...switchProps }) => (
        <FakeSwitch
          key={switchProps.title}
          fake={services[fakeName]}
          onChanged={preview.refreshApp}
          {...switchProps}
        />
      ))}
    </Card>
  );
};

export default PhoneSection;
