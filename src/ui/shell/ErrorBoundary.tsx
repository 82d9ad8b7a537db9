import { Component, type ReactNode } from 'react';
import { RecoveryView } from './RecoveryView';

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** Catches a rendering error, and restarts `children` on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return (
      <RecoveryView reason="crash" error={failure.error} onRetry={() => this.setState({ failure: null })} />
    );
  }
}
