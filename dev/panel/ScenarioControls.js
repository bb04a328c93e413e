import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import Notice from '../../src/components/common/Notice.js';
import SegmentedControl from '../../src/components/common/SegmentedControl.js';
import ActiveEvents from './ActiveEvents.js';
import ClockCard from './ClockCard.js';
import NetworkSection from './NetworkSection.js';
import PhoneSection from './PhoneSection.js';
import PremiumSection from './PremiumSection.js';
import RiderSection from './RiderSection.js';
import ServiceSection from './ServiceSection.js';
import { useScenario } from './useScenario.js';

const SECTIONS = {
  Rider: RiderSection,
  Service: ServiceSection,
  Network: NetworkSection,
  Premium: PremiumSection,
  Phone: PhoneSection,
};

const SECTION_OPTIONS = Object.keys(SECTIONS).map((name) => ({ value: name, text: name }));

/** The controls of the scenario panel, as a column of cards for its parent to space and scroll. */
const ScenarioControls = ({ preview }) => {
  const scenario = useScenario(preview);
  const [sectionName, setSectionName] = useState('Rider');
  const Section = SECTIONS[sectionName];

  return (
    <>
      {scenario.error && (
        <Notice tone="danger" icon={TriangleAlert} message={scenario.error.message} />
      )}
      {scenario.state && (
        <>
          <ClockCard scenario={scenario} />
          <SegmentedControl
            label="Scenario controls"
            options={SECTION_OPTIONS}
            value={sectionName}
            onChange={setSectionName}
          />
          <Section preview={preview} scenario={scenario} />
          <ActiveEvents preview={preview} scenario={scenario} />
        </>
      )}
    </>
  );
};

export default ScenarioControls;
