import Card from '../../src/components/common/Card.js';
import Chip from '../../src/components/common/Chip.js';
import { AGENCY_NAMES } from '../../src/domain/agencies.js';
import ChipGroup from './ChipGroup.js';
import ChoiceGroup from './ChoiceGroup.js';
import FakeSwitch from './FakeSwitch.js';
import { API_MODE_NAMES, FEED_FAULT_NAMES } from './scenarioText.js';

const NetworkSection = ({ preview, scenario }) => (
  <Card isList>
    <FakeSwitch
      fake={preview.services.network}
      field="isOnline"
      onValue={false}
      offValue
      title="Airplane mode"
    />
    <ChoiceGroup
      title="What the API answers"
      hint="Fixed JSON has trains at Belmont and Ogilvie."
      options={API_MODE_NAMES}
      value={scenario.state.apiMode}
      onChange={(apiMode) => scenario.updateSettings({ apiMode })}
    />
    {Object.entries(AGENCY_NAMES).map(([agencyId, agencyName]) => (
      <ChipGroup
        key={agencyId}
        title={`${agencyName} feed outage`}
        hint="Live times expire 3 minutes later."
      >
        {Object.entries(FEED_FAULT_NAMES).map(([fault, text]) => {
          const event = { type: 'feedOutage', agencyId, fault };
          return (
            <Chip
              key={fault}
              text={text}
              isSelected={scenario.hasEvent(event)}
              onPress={() => scenario.toggleEvent(event)}
            />
          );
        })}
      </ChipGroup>
    ))}
  </Card>
);

export default NetworkSection;
