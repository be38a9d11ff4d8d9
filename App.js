import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import ErrorBoundary from './src/components/states/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import { DeviceContext } from './src/device/DeviceContext';
import { DatesProvider } from './src/hooks/useDates';
import { useGuideSync } from './src/hooks/useGuide';
import { useNewsSync } from './src/hooks/useNewsSync';
import { useProfileSync } from './src/hooks/useProfileSync';
import Navigation from './src/navigation/Navigation';
import NotificationSync from './src/notifications/NotificationSync';
import { startStore } from './src/redux/store';
import AppearanceProvider from './src/styles/AppearanceProvider';

/** Returns the Redux store, or null until persisted state is restored. */
function useStartedStore(device) {
  const [store, setStore] = useState(null);
  useEffect(() => {
    const storePromise = startStore(device);
    storePromise.then(started => setStore(started.store));
    return () => {
      storePromise.then(started => started.stop());
    };
  }, [device]);
  return store;
}

/** Mounts the hooks that run for the app's lifetime. */
function BackgroundTasks() {
  useGuideSync();
  useProfileSync();
  useNewsSync();
  return null;
}

export default function App({ device }) {
  const store = useStartedStore(device);
  if (!store) {
    return null;
  }
  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppearanceProvider>
              <ErrorBoundary>
                <DatesProvider>
                  <Navigation />
                </DatesProvider>
                <BackgroundTasks />
                <NotificationSync />
              </ErrorBoundary>
              <ToastHost />
            </AppearanceProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </DeviceContext>
  );
}
