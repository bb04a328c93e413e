import { useState } from 'react';
import Card from '../../src/components/common/Card.js';
import Chip from '../../src/components/common/Chip.js';
import SwitchRow from '../../src/components/common/SwitchRow.js';
import ChipGroup from './ChipGroup.js';
import { useRiderSurroundings } from './useRiderSurroundings.js';

const FOLLOWED_TRIP = 'followedTrip';
const DELAY_MINUTES = 8;

/** Returns the events that can be injected for a route, or for the followed trip if it is given. */
function listEvents({ routeId, trip }) {
  const target = trip ? { tripId: trip.tripId } : { routeId };
  return {
    [`${DELAY_MINUTES} min late`]: { type: 'delay', minutes: DELAY_MINUTES, ...target },
    Cancelled: { type: 'cancellation', ...target },
    Detour: { type: 'detour', routeId: trip?.routeId ?? routeId },
    'Stops reporting': { type: 'silentVehicle', ...target },
    ...(trip && {
      'Skips the rider’s stop': { type: 'skippedStop', stopId: trip.alightStopId, ...target },
    }),
  };
}

const ServiceSection = ({ preview, scenario }) => {
  const { routes, stations, trip } = useRiderSurroundings(preview);
  const targets = [...(trip ? [{ id: FOLLOWED_TRIP, shortName: 'Followed trip' }] : []), ...routes];
  const [chosenId, setChosenId] = useState(FOLLOWED_TRIP);
  const target = targets.find(({ id }) => id === chosenId) ?? targets[0];
  const events = listEvents(target.id === FOLLOWED_TRIP ? { trip } : { routeId: target.id });

  const renderEventChip = (text, event) => (
    <Chip
      key={event.stopId ?? text}
      text={text}
      isSelected={scenario.hasEvent(event)}
      onPress={() => scenario.toggleEvent(event)}
    />
  );

  return (
    <Card isList>
      <ChipGroup role="radiogroup" title="Route">
        {targets.map(({ id, shortName }) => (
          <Chip
            key={id}
            role="radio"
            text={shortName}
            isSelected={id === target.id}
            onPress={() => setChosenId(id)}
          />
        ))}
      </ChipGroup>
      <ChipGroup title="What happens to it">
        {Object.entries(events).map(([text, event]) => renderEventChip(text, event))}
      </ChipGroup>
      <ChipGroup title="Elevator outage">
        {stations.map(({ id, name }) =>
          renderEventChip(name, { type: 'elevatorOutage', stopId: id }),
        )}
      </ChipGroup>
      <SwitchRow
        title="Holiday service"
        subtitle="A Red Line train and a 22 bus head south toward Belmont."
        isOn={scenario.hasEvent({ type: 'holidayService' })}
        onChange={() => scenario.toggleEvent({ type: 'holidayService' })}
      />
      <SwitchRow
        title="Everyday alerts"
        isOn={scenario.state.hasEverydayAlerts}
        onChange={(hasEverydayAlerts) => scenario.updateSettings({ hasEverydayAlerts })}
      />
      <SwitchRow
        title="Everyday delays"
        isOn={scenario.state.hasEverydayDelays}
        onChange={(hasEverydayDelays) => scenario.updateSettings({ hasEverydayDelays })}
      />
    </Card>
  );
};

export default ServiceSection;
