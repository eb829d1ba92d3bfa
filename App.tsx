import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from './src/App';
import { parseServerUrl } from './src/config/serverUrl';
import { defineBackgroundTask } from './src/runtime/notifications/backgroundTask';
import { reloadOnTimeZoneChange } from './src/services/clock/reloadOnTimeZoneChange';
import { createPhoneServices } from './src/services/createPhoneServices';

const services = createPhoneServices(
  parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
);
defineBackgroundTask(services);
reloadOnTimeZoneChange();

export function ReleaseApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}
