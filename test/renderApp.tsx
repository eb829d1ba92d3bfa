import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { App } from '../src/App';
import { ToastHost } from '../src/components/common/toast';
import { SECOND_MS } from '../src/constants/time';
import { RuntimeContext } from '../src/hooks/useRuntime';
import { ServicesContext } from '../src/hooks/useServices';
import type { AppRuntime } from '../src/runtime/appRuntime';
import type { Services } from '../src/services/services';
import {
  createTestRuntime,
  type TestRuntimeOptions,
} from './createTestRuntime';

// The default of one second expires on a busy machine.
configure({ asyncUtilTimeout: 10 * SECOND_MS });

/** Renders the whole app on `services`, opened at the deep link `path` if one is given. */
export async function launchApp(services: Services, path?: string) {
  // The app's background work (sync, digest, availability) updates state between a test's steps.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path ? `nightreel://${path}` : null);
  await renderAsync(<App services={services} />);
}

/** Creates a test runtime and renders the whole app on it. */
export async function renderApp(
  options: TestRuntimeOptions & { path?: string } = {},
) {
  const testRuntime = await createTestRuntime(options);
  await launchApp(testRuntime.services, options.path);
  return testRuntime;
}

/** Renders one component with the app's providers. */
export function renderWithRuntime(element: ReactElement, runtime: AppRuntime) {
  return renderAsync(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={runtime.services}>
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            <NavigationContainer>{children}</NavigationContainer>
            <ToastHost />
          </QueryClientProvider>
        </RuntimeContext>
      </ServicesContext>
    ),
  });
}
