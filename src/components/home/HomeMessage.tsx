import type { ReactNode } from 'react';

import { Screen } from '../common/Screen';
import { HomeHeader } from './HomeHeader';

/** The frame of Home's empty and error states. */
export function HomeMessage({ children }: { children: ReactNode }) {
  return (
    <Screen edges={['top']} hasHeaderGradient>
      <HomeHeader />
      {children}
    </Screen>
  );
}
