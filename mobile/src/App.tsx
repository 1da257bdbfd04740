import './strings';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from './components/ui/ConfirmHost';
import { CrashBoundary } from './components/ui/CrashBoundary';
import { ToastHost } from './components/ui/ToastHost';
import { queryClient } from './data/server-data';
import { SessionGate } from './navigation/SessionGate';
import type { Billing } from './platform/billing';
import { startCrashReports } from './platform/crash-reports';
import { startApp } from './startup';
import { colors } from './theme';

startCrashReports();

interface AppProps {
  billing?: Billing;
}

export function App({ billing }: AppProps): ReactNode {
  useEffect(() => startApp(billing ?? null), [billing]);

  return (
    <GestureHandlerRootView style={styles.shell}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar barStyle="light-content" />
            <CrashBoundary>
              <SessionGate />
            </CrashBoundary>
            <ConfirmHost />
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, backgroundColor: colors.shell } });
