import { useSelector } from 'react-redux';
import { selectNow } from '../store/appSlice.js';

/** Returns the time in epoch ms, advancing every CLOCK_TICK_MS and on return to the foreground. */
export const useNow = () => useSelector(selectNow);
