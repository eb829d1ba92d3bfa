import { screen } from '@testing-library/react-native';

import { buildTitle } from '../../test/builders';
import { buildDismissedChange } from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';

const alien = buildTitle();

async function restoreAlien() {
  await renderApp({
    titles: [alien],
    library: [buildDismissedChange(alien)],
    path: 'settings',
  });
  await pressControl('button', /^Not interested/);
  await pressControl('button', 'Restore Alien');
  await screen.findByText('Nothing hidden');
}

test('returns a restored title to Tonight', async () => {
  await restoreAlien();
  await pressControl('button', 'Back');
  await pressControl('tab', 'Home');
  await pressControl('button', 'Tonight');
  expect(await screen.findByTestId('tonight-name')).toHaveTextContent('Alien');
});

test('hides a restored title again on Undo', async () => {
  await restoreAlien();
  await pressControl('button', 'Undo');
  expect(
    await screen.findByRole('button', { name: 'Restore Alien' }),
  ).toBeVisible();
});
