import { renderAsync, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash-2';
import { Platform } from 'react-native';

import { pressControl } from '../../../test/pressControl';
import { AlertDialog } from './AlertDialog';

function buildDialog(onConfirm, visible = true) {
  return (
    <AlertDialog
      visible={visible}
      icon={Trash}
      title="Erase?"
      message="This can’t be undone."
      confirmLabel="Erase"
      onConfirm={onConfirm}
      onCancel={() => {}}
    />
  );
}

afterEach(() => jest.restoreAllMocks());

test('calls onConfirm only after the modal has closed on iOS', async () => {
  const onConfirm = jest.fn(() => screen.queryByText('Erase?') === null);
  await renderAsync(buildDialog(onConfirm));

  await pressControl('button', 'Erase');

  expect(onConfirm.mock.results).toEqual([{ type: 'return', value: true }]);
});

test('calls onConfirm once on Android, which has no onDismiss', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onConfirm = jest.fn();
  await renderAsync(buildDialog(onConfirm));

  await pressControl('button', 'Erase');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('does not call onConfirm when it is closed without confirmation', async () => {
  const onConfirm = jest.fn();
  await renderAsync(buildDialog(onConfirm));

  await screen.rerenderAsync(buildDialog(onConfirm, false));

  expect(onConfirm).not.toHaveBeenCalled();
});
