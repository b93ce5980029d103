import {Component, type ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {Screen, ScreenScroll} from './Screen';

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  failure: {error: unknown} | null;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = {failure: null};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return {failure: {error}};
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.failure) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScreenScroll>
          <ErrorState
            error={this.state.failure.error}
            onRetry={() => this.setState({failure: null})}
          />
        </ScreenScroll>
      </Screen>
    );
  }
}
