import { useNavigation } from '@react-navigation/native';
import { getSpokenTime } from '../../domain/departureText.js';
import { useHolidayTripIds } from '../../hooks/useHolidayVehicles.js';
import { useTheme } from '../../hooks/useTheme.js';
import TimeChip from './TimeChip.js';

/** A row's TimeChip, which opens the Alighting picker. A time from the offline schedule has no trip to open. */
const DepartureChip = ({ time, route, showsClock }) => {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { departure } = time;
  const isHoliday = useHolidayTripIds().has(departure.tripId);
  const holidayLabel = isHoliday ? `, holiday ${route.mode === 'bus' ? 'bus' : 'train'}` : '';

  return (
    <TimeChip
      time={time}
      label={getSpokenTime(time, route) + holidayLabel}
      showsClock={showsClock}
      isWide={isLargeText}
      isHoliday={isHoliday}
      onPress={
        departure.tripId ? () => navigation.navigate('AlightingPicker', { departure }) : undefined
      }
    />
  );
};

export default DepartureChip;
