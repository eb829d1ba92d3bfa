import { pressControl } from './pressControl';

/** Starts on the first onboarding step, and selects Netflix. */
export async function openCityStep() {
  await pressControl('button', 'Get started');
  await pressControl('checkbox', 'Netflix');
  await pressControl('button', 'Continue');
}

export async function openLikesStep() {
  await openCityStep();
  await pressControl('button', 'Skip');
}
