import { Component, type ReactNode } from 'react';

import type { Logger } from '../../adapters/Logger';
import ErrorState from '../ErrorState';
import ThemedRoot from './ThemedRoot';

interface Props {
  logger: Logger;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export default class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.logger.logError('Render failed', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ThemedRoot mode="dark">
        <ErrorState kind="crash" onRetry={() => this.setState({ hasError: false })} />
      </ThemedRoot>
    );
  }
}
