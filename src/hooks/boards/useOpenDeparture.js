import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { toastShown } from '../../store/appSlice.js';

const NO_TRIP_MESSAGE =
  'This time is from your offline schedule. Following a ride needs a connection.';

/** Returns a function that opens a departure's Alighting picker, or says why it has none. */
export function useOpenDeparture() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return (departure) => {
    if (departure.tripId) navigation.navigate('AlightingPicker', { departure });
    else dispatch(toastShown({ message: NO_TRIP_MESSAGE }));
  };
}
