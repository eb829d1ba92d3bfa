import { screen, userEvent } from '@testing-library/react-native';

import { buildTitle } from '../../test/builders';
import { createTestRuntime } from '../../test/createTestRuntime';
import { openCityStep, openLikesStep } from '../../test/onboarding';
import { pressControl } from '../../test/pressControl';
import { launchApp } from '../../test/renderApp';
import { getProfile } from '../runtime/viewer';
import { citySetting, profileSetting } from '../store/viewerSettings';

const titles = ['Alien', 'Jaws', 'Heat'].map(name => buildTitle({ name }));

async function launchOnboarding(overrides = {}) {
  const testRuntime = await createTestRuntime({ titles, profile: null });
  await launchApp(Object.assign(testRuntime.services, overrides));
  return testRuntime;
}

test('saves the name, region and platforms', async () => {
  const { runtime } = await launchOnboarding();

  await userEvent.paste(
    await screen.findByLabelText('What should we call you?'),
    ' Maya ',
  );
  await openLikesStep();
  await pressControl('button', 'Skip');
  await screen.findByRole('tab', { name: 'Home' });

  expect(getProfile(runtime)).toMatchObject({
    firstName: 'Maya',
    region: 'GB',
    platformIds: ['netflix'],
  });
});

test('saves likes as five-star entries without a date', async () => {
  const { runtime } = await launchOnboarding();

  await openLikesStep();
  for (const { name } of titles) {
    await pressControl('checkbox', `${name}, 1979`);
  }
  await pressControl('button', 'Show my Home');
  await screen.findByRole('tab', { name: 'Home' });

  expect([...runtime.library.state.getState().watched.values()]).toMatchObject(
    Array(3).fill({ stars: 5, watchedOn: null }),
  );
});

test('needs three likes unless the step is skipped', async () => {
  await launchOnboarding();

  await openLikesStep();
  await pressControl('checkbox', 'Alien, 1979');

  expect(screen.getByRole('button', { name: 'Show my Home' })).toBeDisabled();
});

test('saves the chosen city', async () => {
  const { runtime } = await launchOnboarding();

  await openCityStep();
  await userEvent.paste(await screen.findByLabelText('Type your city'), 'man');
  await pressControl('button', 'Manchester, England');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Skip');
  await screen.findByRole('tab', { name: 'Home' });

  expect(runtime.settings.getValue(citySetting)?.name).toBe('Manchester');
});

test('saves no profile before the last step', async () => {
  const { runtime } = await launchOnboarding();

  await openLikesStep();

  expect(runtime.settings.getValue(profileSetting)).toBeNull();
});

test('asks for a region when the device’s region has no platforms', async () => {
  await launchOnboarding({ deviceRegion: 'PE' });

  await pressControl('button', 'Get started');

  expect(
    await screen.findByRole('button', { name: 'Region: Choose a region' }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('loads the platforms on retry', async () => {
  const { services } = await launchOnboarding();
  services.catalogueData.isReachable = false;
  await pressControl('button', 'Get started');
  await screen.findByText('Couldn’t load the platforms');

  services.catalogueData.isReachable = true;
  await pressControl('button', 'Retry');

  expect(
    await screen.findByRole('checkbox', { name: 'Netflix' }),
  ).toBeVisible();
});
