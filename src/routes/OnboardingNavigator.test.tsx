import { screen, userEvent } from '@testing-library/react-native';

import { buildTitle } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import { openCityStep, openLikesStep } from '../../test/onboarding';
import { pressControl } from '../../test/pressControl';
import { launchApp } from '../../test/renderApp';
import { citySetting, profileSetting } from '../store/profile/profileSettings';
import { getProfile } from '../store/profile/viewer';

const titles = ['Alien', 'Jaws', 'Heat'].map(name => buildTitle({ name }));

async function launchOnboarding(overrides = {}) {
  const testSession = await createTestSession({ titles, profile: null });
  await launchApp(Object.assign(testSession.services, overrides));
  return testSession;
}

test('saves the name, region and platforms', async () => {
  const { session } = await launchOnboarding();

  await userEvent.paste(
    await screen.findByLabelText('What should we call you?'),
    ' Maya ',
  );
  await openLikesStep();
  await pressControl('button', 'Skip');
  await screen.findByRole('tab', { name: 'Home' });

  expect(getProfile(session)).toMatchObject({
    firstName: 'Maya',
    region: 'GB',
    platformIds: ['netflix'],
  });
});

test('saves likes as five-star entries without a date', async () => {
  const { session } = await launchOnboarding();

  await openLikesStep();
  for (const { name } of titles) {
    await pressControl('checkbox', `${name}, 1979`);
  }
  await pressControl('button', 'Show my Home');
  await screen.findByRole('tab', { name: 'Home' });

  expect([...session.library.state.getState().watched.values()]).toMatchObject(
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
  const { session } = await launchOnboarding();

  await openCityStep();
  await userEvent.paste(await screen.findByLabelText('Type your city'), 'man');
  await pressControl('button', 'Manchester, England');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Skip');
  await screen.findByRole('tab', { name: 'Home' });

  expect(session.settings.getValue(citySetting)?.name).toBe('Manchester');
});

test('saves no profile before the last step', async () => {
  const { session } = await launchOnboarding();

  await openLikesStep();

  expect(session.settings.getValue(profileSetting)).toBeNull();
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

test('saves a typed city that was not tapped', async () => {
  const { session } = await launchOnboarding();
  await openCityStep();
  await userEvent.paste(await screen.findByLabelText('Type your city'), 'man');
  await screen.findByRole('button', { name: 'Manchester, England' });

  await pressControl('button', 'Continue');
  await pressControl('button', 'Skip');

  await screen.findByRole('tab', { name: 'Home' });
  expect(session.settings.getValue(citySetting)?.name).toBe('Manchester');
});
