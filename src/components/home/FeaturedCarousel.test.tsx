import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildTitle } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import { renderWithSession } from '../../../test/renderApp';
import { motion } from '../../constants/theme';
import { FeaturedCarousel } from './FeaturedCarousel';

const titles = ['Alien', 'Heat', 'Jaws'].map(name => buildTitle({ name }));
const TRANSITION_MS = 1000;

async function renderCarousel() {
  const { session } = await createTestSession({ titles });
  jest.useFakeTimers();
  await renderWithSession(
    <FeaturedCarousel titles={titles} isPaused={false} />,
    session,
  );
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_MS));
}

function advanceOneInterval() {
  return act(() =>
    jest.advanceTimersByTimeAsync(motion.carouselIntervalMs + TRANSITION_MS),
  );
}

afterEach(() => jest.useRealTimers());

test('advances after its interval', async () => {
  await renderCarousel();

  await advanceOneInterval();

  expect(screen.getByLabelText(/Showing 2 of 3/)).toBeOnTheScreen();
});

test('does not advance while touched', async () => {
  await renderCarousel();

  fireEvent(screen.getByTestId('featured-carousel'), 'touchStart');
  await advanceOneInterval();

  expect(screen.getByLabelText(/Showing 1 of 3/)).toBeOnTheScreen();
});

test('does not advance with a screen reader', async () => {
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockResolvedValueOnce(true);
  await renderCarousel();

  await advanceOneInterval();

  expect(screen.getByLabelText(/Showing 1 of 3/)).toBeOnTheScreen();
});
