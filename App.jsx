import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { NotificationHost } from './src/components/overlays/NotificationHost';
import { ColorSchemeProvider } from './src/context/ColorSchemeProvider';
import { NotificationProvider } from './src/context/NotificationProvider';
import { ServicesProvider } from './src/context/ServicesProvider';
import { StartupGate } from './src/navigation/StartupGate';
import { RecoveryScreen } from './src/screens/Startup/RecoveryScreen';
import { getStore } from './src/store/getStore';

export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={services.initialSafeAreaMetrics}>
        <ServicesProvider services={services}>
          <StoreProvider store={getStore(services)}>
            <ColorSchemeProvider>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <NotificationProvider>
                  <NotificationHost>
                    <StartupGate />
                  </NotificationHost>
                </NotificationProvider>
              </ErrorBoundary>
            </ColorSchemeProvider>
          </StoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
