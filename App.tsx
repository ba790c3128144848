import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { Toasts } from './src/components/Toasts';
import { PreferencesProvider } from './src/context/PreferencesProvider';
import { ServicesContext } from './src/context/services';
import { SessionProvider } from './src/context/SessionProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/Services';
import { useTheme } from './src/theme/useTheme';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PreferencesProvider>
              <MatchingStatusBar />
              <SessionProvider>
                {status => (
                  <CrashBoundary>
                    <RootNavigator status={status} />
                  </CrashBoundary>
                )}
              </SessionProvider>
              <Toasts />
            </PreferencesProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function MatchingStatusBar() {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
