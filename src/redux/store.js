import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';
import { persistReducer, persistStore } from 'redux-persist';
import { api, selectOnline } from '../api/api';
import { createHttp } from '../api/http';
import { refetchSubscribedQueries } from '../api/refetch';
import { startNotificationListeners } from '../notifications/listeners';
import { cacheReducer } from './persistence/cacheReducer';
import { startCachePersistence } from './persistence/persistCache';
import { transientSlices, persistedSlices } from './slices';
import { clearRevokedSession, resumeSession } from './slices/session';
import { updatePosition } from './slices/location';

const createPersistedReducer = ({ name, reducer }, storage) =>
  persistReducer(
    // With a timeout, a slow read would be treated as empty and then
    // overwritten.
    { key: name, keyPrefix: 'civar.', version: 1, storage, timeout: 0 },
    reducer,
  );

function createStore(device) {
  const http = createHttp(device, () => store.dispatch(clearRevokedSession()));
  const listeners = createListenerMiddleware({ extra: { device } });
  startNotificationListeners(listeners.startListening);
  const store = configureStore({
    reducer: Object.fromEntries([
      [api.reducerPath, cacheReducer],
      ...transientSlices.map(slice => [slice.name, slice.reducer]),
      ...persistedSlices.map(slice => [
        slice.name,
        createPersistedReducer(slice, device.storage),
      ]),
    ]),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { device, http } },
        // Both checks would traverse thousands of cards on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, listeners.middleware),
  });
  return store;
}

/** Forwards app state and connectivity changes to RTK Query. */
const subscribeToDevice = ({ dispatch, getState }, device) =>
  setupListeners(
    dispatch,
    (_, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const appState = AppState.addEventListener('change', state => {
        if (state === 'active') {
          dispatch(onFocus());
          dispatch(refetchSubscribedQueries());
          dispatch(updatePosition({ ask: false }));
        } else {
          dispatch(onFocusLost());
        }
      });
      const unsubscribe = device.connectivity.subscribe(online => {
        if (online !== selectOnline(getState())) {
          dispatch(online ? onOnline() : onOffline());
          dispatch(refetchSubscribedQueries());
        }
      });
      return () => {
        appState.remove();
        unsubscribe();
      };
    },
  );

/** Resolves to `{store, stop}` after persisted state is restored. */
export async function startStore(device) {
  const store = createStore(device);
  const unsubscribeFromDevice = subscribeToDevice(store, device);
  await new Promise(resolve => persistStore(store, null, resolve));
  const stopPersistence = await startCachePersistence(store, device.storage);
  store.dispatch(resumeSession());
  return {
    store,
    stop() {
      unsubscribeFromDevice();
      stopPersistence();
    },
  };
}
