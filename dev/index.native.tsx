import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from '../src/App';
import { defineBackgroundTask } from '../src/runtime/notifications/backgroundTask';
import { reloadOnTimeZoneChange } from '../src/services/clock/reloadOnTimeZoneChange';
import { createDevPhoneServices } from './createDevPhoneServices';
import { createDevControls } from './devControls';
import { DevPanelModal } from './panel/DevPanelModal';
import { readServerUrl } from './readServerUrl';

const controls = createDevControls(readServerUrl(), createDevPhoneServices);
defineBackgroundTask(controls.services);
reloadOnTimeZoneChange();

function DevApp(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={controls.services} />
      <DevPanelModal controls={controls} />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
