import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestSession } from '../../../test/createTestSession';
import { pressControl } from '../../../test/pressControl';
import { launchApp, renderWithSession } from '../../../test/renderApp';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

afterEach(() => jest.restoreAllMocks());

test('renders a screen that threw again on retry', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function FaultyScreen() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  const { session } = await createTestSession();
  await renderWithSession(
    <ScreenErrorBoundary>
      <FaultyScreen />
    </ScreenErrorBoundary>,
    session,
  );

  shouldThrow = false;
  await pressControl('button', 'Try again');

  expect(screen.getByText('Recovered')).toBeVisible();
});

test('opens the app on retry after the database failed to open', async () => {
  const { services, driver } = await createTestSession();
  const openDatabaseDriver = jest
    .fn()
    .mockRejectedValueOnce(new Error('database is locked'))
    .mockResolvedValue(driver);
  await launchApp({ ...services, openDatabaseDriver });

  await pressControl('button', 'Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});
