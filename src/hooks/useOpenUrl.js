import { useDispatch } from 'react-redux';
import { toastShown } from '../store/appSlice.js';
import { useServices } from './useServices.js';

/** Returns openUrl(url), which tells the rider when no app can open it, as with a tel: URL on a tablet. */
export function useOpenUrl() {
  const dispatch = useDispatch();
  const { links } = useServices();

  return (url) =>
    links
      .openUrl(url)
      .catch(() => dispatch(toastShown({ message: 'No app on this device can open that link.' })));
}
