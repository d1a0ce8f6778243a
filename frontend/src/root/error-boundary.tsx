import { hideAsync } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import type { CrashReporter } from '@/services/services';

import { RecoveryScreen } from './recovery-screen';

type ErrorBoundaryProps = PropsWithChildren<{ crashReporter: CrashReporter }>;
type ErrorBoundaryState = { hasFailed: boolean };

/** Reports a render error, and offers to mount `children` again from their initial state. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
    // An error during start-up would otherwise leave the splash screen on top.
    void hideAsync();
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <RecoveryScreen onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
