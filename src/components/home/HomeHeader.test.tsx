import { fireEvent, screen } from '@testing-library/react-native';

import { createTestSession } from '../../../test/createTestSession';
import { renderWithSession } from '../../../test/renderApp';
import { HomeHeader } from './HomeHeader';

test('offers pull-to-refresh as an accessibility action', async () => {
  const { session } = await createTestSession();
  const onRefresh = jest.fn();
  await renderWithSession(<HomeHeader onRefresh={onRefresh} />, session);

  fireEvent(screen.getByRole('heading'), 'accessibilityAction', {
    nativeEvent: { actionName: 'refresh' },
  });

  expect(onRefresh).toHaveBeenCalledTimes(1);
});
