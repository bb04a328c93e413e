import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import Card from '../../src/components/common/Card.js';
import Chip from '../../src/components/common/Chip.js';
import { getStopCatalog } from '../../src/store/stopCatalog.js';
import ChipGroup from './ChipGroup.js';
import { API_MODE_NAMES, describeEvent } from './scenarioText.js';

/** Lists what is injected now, whichever tab it came from. */
const ActiveEvents = ({ preview, scenario }) => {
  const { events, apiMode } = scenario.state;
  if (events.length === 0 && apiMode === 'server') return null;

  const renderChip = (key, text, onPress) => (
    <Chip key={key} icon={X} text={text} label={`Remove ${text}`} onPress={onPress} />
  );

  return (
    <Card>
      <ChipGroup title="In effect">
        {events.map((event) =>
          renderChip(event.id, describeEvent(event, getStopCatalog(preview.services)), () =>
            scenario.removeEvent(event.id),
          ),
        )}
        {apiMode !== 'server' &&
          renderChip('apiMode', `API: ${API_MODE_NAMES[apiMode]}`, () =>
            scenario.updateSettings({ apiMode: 'server' }),
          )}
        <Chip icon={RotateCcw} text="Reset all" onPress={scenario.reset} />
      </ChipGroup>
    </Card>
  );
};

export default ActiveEvents;
