import type { ReactElement } from 'react';

import { ScreenErrorBoundary } from '../components/app/ScreenErrorBoundary';

interface ScreenLayoutProps {
  children: ReactElement;
  navigation: { canGoBack(): boolean; goBack(): void };
}

/** Gives each screen its own error boundary, so that navigation outlives an error. */
export function renderScreenLayout({
  children,
  navigation,
}: ScreenLayoutProps) {
  return (
    <ScreenErrorBoundary
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {children}
    </ScreenErrorBoundary>
  );
}
