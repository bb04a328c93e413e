import { useSelector } from 'react-redux';
import { selectIsPremiumNow } from '../../store/premium/entitlementSlice.js';

export const useIsPremium = () => useSelector(selectIsPremiumNow);
