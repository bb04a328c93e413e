import { useSelector } from 'react-redux';
import { selectNow } from '../../store/appSlice.js';
import { selectTripProgress } from '../../store/trip/tripSlice.js';

/** Returns the progress of the rider's latest trip, or null. */
export const useTripProgress = () =>
  useSelector((state) => selectTripProgress(state, selectNow(state)));
