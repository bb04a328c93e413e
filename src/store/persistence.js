import { toastShown } from './appSlice.js';

/**
 * Each persisted slice has its own storage key, holding { version, data }. It is described by:
 * - slice: a slice whose state is an object
 * - version: the format version that this release writes
 * - schema: a zod object schema; its keys are the state fields that are stored
 * - migrations: optional; migrations[n] converts the data of version n to version n + 1
 * - isCache: optional; true when the data can be fetched again
 */

const SAVE_FAILED_MESSAGE = 'Couldn’t save your change. Check that your phone has free space.';

export const getStorageKey = (sliceName) => `catch312.${sliceName}`;

function parseStoredValue(text, { version, schema, migrations }) {
  const stored = JSON.parse(text);
  let { data } = stored;
  for (let dataVersion = stored.version; dataVersion !== version; dataVersion++) {
    data = migrations[dataVersion](data);
  }
  return schema.parse(data);
}

async function loadSliceState(storage, persistedSlice) {
  const { slice, isCache } = persistedSlice;
  const key = getStorageKey(slice.name);
  let text = null;
  try {
    text = await storage.getItem(key);
    if (text === null) return undefined;
    return { ...slice.getInitialState(), ...parseStoredValue(text, persistedSlice) };
  } catch (error) {
    if (isCache) return undefined;
    // Starting from defaults after a failed read would overwrite intact data at the next save.
    if (text === null) throw error;
    await storage.setItem(`${key}.damaged`, text);
    return undefined;
  }
}

/** Returns the preloaded state. A damaged value is copied aside, and its slice starts empty. */
export async function loadPersistedState(storage, persistedSlices) {
  const entries = await Promise.all(
    persistedSlices.map(async (persistedSlice) => [
      persistedSlice.slice.name,
      await loadSliceState(storage, persistedSlice),
    ]),
  );
  return Object.fromEntries(entries);
}

/** Saves a slice whenever one of its stored fields changes. Returns a function that awaits the writes. */
export function startPersistence(store, storage, persistedSlices) {
  let previousState = store.getState();
  let pendingWrites = Promise.resolve();

  async function saveSlice({ slice, version, schema, isCache }) {
    const state = store.getState()[slice.name];
    const data = Object.fromEntries(
      Object.keys(schema.shape).map((field) => [field, state[field]]),
    );
    try {
      await storage.setItem(getStorageKey(slice.name), JSON.stringify({ version, data }));
    } catch {
      if (!isCache) store.dispatch(toastShown({ message: SAVE_FAILED_MESSAGE }));
    }
  }

  store.subscribe(() => {
    const state = store.getState();
    for (const persistedSlice of persistedSlices) {
      const { name } = persistedSlice.slice;
      const hasChanged = Object.keys(persistedSlice.schema.shape).some(
        (field) => state[name][field] !== previousState[name][field],
      );
      if (hasChanged) pendingWrites = pendingWrites.then(() => saveSlice(persistedSlice));
    }
    previousState = state;
  });

  return () => pendingWrites;
}
