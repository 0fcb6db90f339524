import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from '../component/theme/ThemeProvider';
import { createStore } from '../redux/store';
import { Recovery } from '../screens/recovery/Recovery';
import type { Services } from '../utils/services';
import { RootStack } from './RootStack';

/** The whole app over one set of services. */
export function createApp(services: Services): ComponentType {
  const store = createStore(services);
  return function App() {
    return (
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <Recovery>
                <RootStack />
              </Recovery>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    );
  };
}
