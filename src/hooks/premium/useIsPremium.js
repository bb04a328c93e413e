import { useSelector } from 'react-redux';
import { selectNow } from '../../store/appSlice.js';
import { selectIsPremium } from '../../store/premium/entitlementSlice.js';

export const useIsPremium = () => useSelector((state) => selectIsPremium(state, selectNow(state)));
