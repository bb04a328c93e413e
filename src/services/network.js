import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability probe would contact a third party; failed requests tell the same.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Calls listener(isOnline) with the current state and on each change. Unknown counts as online. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
