import AsyncStorage from '@react-native-async-storage/async-storage';

/** The fakes whose real counterparts keep their state when the app restarts. */
const PERSISTED_FAKE_NAMES = [
  'storage',
  'secureStorage',
  'files',
  'billing',
  'location',
  'network',
  'notifications',
  'lockScreen',
  'widgets',
];

const getStorageKey = (fakeName) => `preview.${fakeName}`;

/** Restores the fakes and saves their later changes. Resolves to false on a fresh install. */
export async function persistFakes(services) {
  let hasSavedState = false;
  for (const name of PERSISTED_FAKE_NAMES) {
    const { state } = services[name];
    const savedText = await AsyncStorage.getItem(getStorageKey(name));
    if (savedText !== null) {
      state.set(JSON.parse(savedText));
      hasSavedState = true;
    }
    state.subscribe((value) => AsyncStorage.setItem(getStorageKey(name), JSON.stringify(value)));
  }
  return hasSavedState;
}

export const eraseFakes = () => AsyncStorage.multiRemove(PERSISTED_FAKE_NAMES.map(getStorageKey));
