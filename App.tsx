import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from './src/App';
import { readReleaseSettings } from './src/config/releaseSettings';
import { reloadOnTimeZoneChange } from './src/services/clock/reloadOnTimeZoneChange';
import { createPhoneServices } from './src/services/createPhoneServices';
import { defineBackgroundTask } from './src/store/session/backgroundTask';
import { createSessionManager } from './src/store/session/sessionManager';
import { hasUnsavedInput } from './src/store/unsavedInput';

const sessionManager = createSessionManager(
  createPhoneServices(readReleaseSettings()),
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
