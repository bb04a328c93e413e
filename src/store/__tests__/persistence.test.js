import { combineSlices, configureStore, createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { createFakeStorage } from '../../../dev/fakes/storage.js';
import { appSlice, selectToast } from '../appSlice.js';
import { getStorageKey, loadPersistedState, startPersistence } from '../persistence.js';

const createPersistedCounter = (name, options) => ({
  slice: createSlice({
    name,
    initialState: { count: 0, isBusy: false },
    reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
  }),
  version: 1,
  schema: z.object({ count: z.int() }),
  ...options,
});

const first = createPersistedCounter('first');
const second = createPersistedCounter('second');

async function createStore(storage, persistedSlices = [first, second]) {
  const store = configureStore({
    reducer: combineSlices(appSlice, ...persistedSlices.map(({ slice }) => slice)),
    preloadedState: await loadPersistedState(storage, persistedSlices),
  });
  return { ...store, flushWrites: startPersistence(store, storage, persistedSlices) };
}

function createStorageWith(firstText) {
  const storage = createFakeStorage();
  const items = {
    [getStorageKey('first')]: firstText,
    [getStorageKey('second')]: '{"version":1,"data":{"count":2}}',
  };
  storage.state.set({ items });
  return storage;
}

test('the fields of the schema, and no others, survive a restart', async () => {
  const storage = createFakeStorage();
  const store = await createStore(storage);
  store.dispatch(first.slice.actions.changed({ count: 5, isBusy: true }));
  await store.flushWrites();

  const restartedStore = await createStore(storage);

  expect(restartedStore.getState().first).toEqual({ count: 5, isBusy: false });
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['null', 'null'],
  ['a value of the wrong type', '{"version":1,"data":{"count":"five"}}'],
  ['an unknown version', '{"version":9,"data":{"count":5}}'],
])('a key that holds %s costs no other key', async (_description, text) => {
  const store = await createStore(createStorageWith(text));

  expect(store.getState()).toMatchObject({ first: { count: 0 }, second: { count: 2 } });
});

test('a damaged value is copied aside', async () => {
  const storage = createStorageWith('{"version":1,"da');

  await createStore(storage);

  expect(await storage.getItem(`${getStorageKey('first')}.damaged`)).toBe('{"version":1,"da');
});

test('data of an earlier version passes through each migration', async () => {
  const migrations = {
    1: ({ total }) => ({ count: total }),
    2: ({ count }) => ({ count: count * 10 }),
  };
  const storage = createStorageWith('{"version":1,"data":{"total":4}}');

  const store = await createStore(storage, [
    createPersistedCounter('first', { version: 3, migrations }),
  ]);

  expect(store.getState().first.count).toBe(40);
});

test('a failed read stops the load, so that defaults cannot overwrite the data', async () => {
  const storage = { ...createFakeStorage(), getItem: () => Promise.reject(new Error('locked')) };

  await expect(createStore(storage)).rejects.toThrow('locked');
});

test('a failed save is shown to the rider', async () => {
  const store = await createStore({
    ...createFakeStorage(),
    setItem: () => Promise.reject(new Error('full')),
  });

  store.dispatch(first.slice.actions.changed({ count: 1 }));
  await store.flushWrites();

  expect(selectToast(store.getState()).message).toMatch(/Couldn’t save/);
});
