import { useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ScreenErrorBoundary } from './components/app/ScreenErrorBoundary';
import { SessionProvider } from './components/app/SessionProvider';
import { ToastHost } from './components/common/ToastHost';
import { colors } from './constants/theme';
import { AppNavigation } from './routes/AppNavigation';
import { connectQueryManagers } from './store/session/queryManagers';
import type { SessionManager } from './store/session/sessionManager';
import { ServicesContext } from './store/session/useServices';

export function App({ sessionManager }: { sessionManager: SessionManager }) {
  useEffect(connectQueryManagers, []);
  return (
    <ServicesContext value={sessionManager.services}>
      <GestureHandlerRootView style={styles.root}>
        <KeyboardProvider>
          <StatusBar barStyle="light-content" />
          <ScreenErrorBoundary>
            <SessionProvider sessionManager={sessionManager}>
              <AppNavigation />
            </SessionProvider>
          </ScreenErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
