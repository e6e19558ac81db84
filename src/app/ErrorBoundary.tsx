import { Component, type ReactNode } from 'react';

import { ErrorScreen } from '../screens/ErrorScreen';

interface ErrorBoundaryProps {
  /** Called before the children are mounted again. */
  onReset: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  clearError = () => {
    this.props.onReset();
    this.setState({ error: null });
  };

  render() {
    if (this.state.error === null) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        title="Something went wrong."
        message="Your saved posts are still on this phone."
        error={this.state.error}
        onRetry={this.clearError}
      />
    );
  }
}
