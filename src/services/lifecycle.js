import { AppState } from 'react-native';

export const createLifecycle = () => ({
  /** Calls listener(isForeground) now and on each change. iOS's "inactive" state is still visible. */
  subscribe(listener) {
    let wasForeground = null;
    function reportState(appState) {
      const isForeground = appState !== 'background';
      if (isForeground !== wasForeground) listener(isForeground);
      wasForeground = isForeground;
    }
    const subscription = AppState.addEventListener('change', reportState);
    reportState(AppState.currentState);
    return () => subscription.remove();
  },
});
