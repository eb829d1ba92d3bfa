import { useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RuntimeProvider } from './components/app/RuntimeProvider';
import { ScreenErrorBoundary } from './components/app/ScreenErrorBoundary';
import { connectQueryManagers } from './config/queryManagers';
import { colors } from './constants/theme';
import { ServicesContext } from './hooks/useServices';
import { AppNavigation } from './routes/AppNavigation';
import type { Services } from './services/services';

export function App({ services }: { services: Services }) {
  useEffect(connectQueryManagers, []);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <KeyboardProvider>
          <StatusBar barStyle="light-content" />
          <ScreenErrorBoundary>
            <RuntimeProvider>
              <AppNavigation />
            </RuntimeProvider>
          </ScreenErrorBoundary>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
