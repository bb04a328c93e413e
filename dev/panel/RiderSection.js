import Card from '../../src/components/common/Card.js';
import { HOUR_MS } from '../../src/config/constants.js';
import { getPlacePoint, PLACES } from '../sample/places.js';
import ChoiceGroup from './ChoiceGroup.js';
import FakeChoice from './FakeChoice.js';
import FakeSwitch from './FakeSwitch.js';
import { useFakeState } from './useFakeState.js';

const NO_FIX = 'noFix';

const PLACE_OPTIONS = {
  ...Object.fromEntries(Object.entries(PLACES).map(([placeId, { name }]) => [placeId, name])),
  [NO_FIX]: 'No GPS fix',
};

const PERMISSION_OPTIONS = {
  undetermined: 'Not asked',
  granted: 'Allowed',
  denied: 'Denied',
  blocked: 'Denied for good',
};

const RiderSection = ({ preview }) => {
  const { location } = preview.services;
  const { point } = useFakeState(location);
  const placeId = point ? Object.keys(PLACES).find((id) => PLACES[id].lat === point.lat) : NO_FIX;
  const fakeProps = { fake: location, onChanged: preview.refreshApp };

  return (
    <Card isList>
      <ChoiceGroup
        title="Where the rider stands"
        options={PLACE_OPTIONS}
        value={placeId}
        onChange={(id) => location.state.set({ point: id === NO_FIX ? null : getPlacePoint(id) })}
      />
      <FakeChoice
        {...fakeProps}
        field="permission"
        title="Location permission"
        options={PERMISSION_OPTIONS}
      />
      <FakeSwitch
        {...fakeProps}
        field="promptAnswer"
        onValue="granted"
        offValue="blocked"
        title="Allows location when asked"
      />
      <FakeSwitch {...fakeProps} field="isPrecise" title="Precise location" />
      <FakeSwitch
        {...fakeProps}
        field="fixAgeMs"
        onValue={HOUR_MS}
        offValue={0}
        title="The last fix is an hour old"
      />
    </Card>
  );
};

export default RiderSection;
