import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from './src/App';
import { parseServerUrl } from './src/config/serverUrl';
import { reloadOnTimeZoneChange } from './src/services/clock/reloadOnTimeZoneChange';
import { createPhoneServices } from './src/services/createPhoneServices';
import { defineBackgroundTask } from './src/store/session/backgroundTask';
import { createSessionManager } from './src/store/session/sessionManager';
import { hasUnsavedInput } from './src/store/unsavedInput';

const sessionManager = createSessionManager(
  createPhoneServices(parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL)),
);
defineBackgroundTask(sessionManager);
reloadOnTimeZoneChange(hasUnsavedInput);

export function ReleaseApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App sessionManager={sessionManager} />
    </SafeAreaProvider>
  );
}
