import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PreferencesProvider } from './src/components/PreferencesProvider';
import { RuntimeContext } from './src/hooks/useRuntime';
import { AppStack } from './src/navigation/AppStack';
import { RenderErrorScreen } from './src/screens/startup/FailureScreens';
import { StartupGate } from './src/screens/startup/StartupGate';
import { createRuntime } from './src/state/createRuntime';

/** `adapters` connect the app to its platform. index.js builds the phone's. */
export function App({ adapters }) {
  const [runtime] = useState(() => createRuntime(adapters));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <RuntimeContext value={runtime}>
            <PreferencesProvider>
              <StartupGate>
                <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                  <AppStack />
                </ErrorBoundary>
              </StartupGate>
            </PreferencesProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
