import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from '../src/App';
import { reloadOnTimeZoneChange } from '../src/services/clock/reloadOnTimeZoneChange';
import { defineBackgroundTask } from '../src/store/session/backgroundTask';
import { hasUnsavedInput } from '../src/store/unsavedInput';
import { createDevPhoneServices } from './createDevPhoneServices';
import { createDevControls } from './devControls';
import { DevPanelModal } from './panel/DevPanelModal';
import { readServerUrl } from './readServerUrl';

const controls = createDevControls(readServerUrl(), createDevPhoneServices);
defineBackgroundTask(controls.sessionManager);
reloadOnTimeZoneChange(hasUnsavedInput);

function DevApp(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App sessionManager={controls.sessionManager} />
      <DevPanelModal controls={controls} />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
