import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { App } from '../src/App';
import { SheetProvider } from '../src/components/common/Sheet';
import { ToastHost } from '../src/components/common/ToastHost';
import { SECOND_MS } from '../src/constants/time';
import type { Services } from '../src/services/services';
import { ServicesContext } from '../src/store/session/useServices';
import { SessionContext } from '../src/store/session/useSession';
import type { ViewerSession } from '../src/store/session/viewerSession';
import {
  createTestSession,
  getSessionManager,
  type TestSessionOptions,
} from './createTestSession';

// The default of one second expires on a busy machine.
configure({ asyncUtilTimeout: 10 * SECOND_MS });

/** Renders the whole app on `services`, opened at the deep link `path` if one is given. */
export async function launchApp(services: Services, path?: string) {
  // The app's background work (sync, digest, availability) updates state between a test's steps.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path ? `nightreel://${path}` : null);
  await renderAsync(<App sessionManager={getSessionManager(services)} />);
}

/** Creates a test session and renders the whole app on it. */
export async function renderApp(
  options: TestSessionOptions & { path?: string } = {},
) {
  const testSession = await createTestSession(options);
  await launchApp(testSession.services, options.path);
  return testSession;
}

/** Renders one component with the app's providers. */
export function renderWithSession(
  element: ReactElement,
  session: ViewerSession,
) {
  return renderAsync(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={session.services}>
        <SessionContext value={session}>
          <QueryClientProvider client={session.queryClient}>
            <NavigationContainer>
              <SheetProvider>{children}</SheetProvider>
            </NavigationContainer>
            <ToastHost />
          </QueryClientProvider>
        </SessionContext>
      </ServicesContext>
    ),
  });
}
