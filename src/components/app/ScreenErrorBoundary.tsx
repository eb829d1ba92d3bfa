import { Component, type ReactNode } from 'react';

import { RecoveryView } from './RecoveryView';

interface ScreenErrorBoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

/** Replaces children that throw with the recovery screen. */
export class ScreenErrorBoundary extends Component<
  ScreenErrorBoundaryProps,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryView
        onRetry={() => this.setState({ hasError: false })}
        onBack={this.props.onBack}
      />
    );
  }
}
