import { fireEvent, screen } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { renderWithRuntime } from '../../../test/renderApp';
import { HomeHeader } from './HomeHeader';

test('offers pull-to-refresh as an accessibility action', async () => {
  const { runtime } = await createTestRuntime();
  const onRefresh = jest.fn();
  await renderWithRuntime(<HomeHeader onRefresh={onRefresh} />, runtime);

  fireEvent(screen.getByRole('heading'), 'accessibilityAction', {
    nativeEvent: { actionName: 'refresh' },
  });

  expect(onRefresh).toHaveBeenCalledTimes(1);
});
