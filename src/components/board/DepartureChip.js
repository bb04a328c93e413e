import { getSpokenTime } from '../../domain/boards/departureText.js';
import { getVehicleNoun } from '../../domain/stops/routeNames.js';
import { useOpenDeparture } from '../../hooks/boards/useOpenDeparture.js';
import { useHolidayTripIds } from '../../hooks/holiday/useHolidayVehicles.js';
import { useTheme } from '../../hooks/useTheme.js';
import TimeChip from './TimeChip.js';

/** A row's TimeChip, which opens the Alighting picker unless isReadOnly. */
const DepartureChip = ({ time, route, showsClock, isReadOnly }) => {
  const openDeparture = useOpenDeparture();
  const { isLargeText } = useTheme();
  const { departure } = time;
  const isHoliday = useHolidayTripIds().has(departure.tripId);
  const holidayLabel = isHoliday ? `, holiday ${getVehicleNoun(route)}` : '';

  return (
    <TimeChip
      time={time}
      label={getSpokenTime(time, route) + holidayLabel}
      showsClock={showsClock}
      isWide={isLargeText}
      isHoliday={isHoliday}
      onPress={isReadOnly ? undefined : () => openDeparture(departure)}
    />
  );
};

export default DepartureChip;
