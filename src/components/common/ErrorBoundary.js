import { Component } from 'react';
import { Logo } from './Logo';
import { Screen } from './Screen';
import { ErrorState } from './ScreenStates';
import { TopBar } from './TopBar';

/** Replaces `children` that throw while rendering with a way to mount them again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen topBar={<TopBar title="Corbel" leading={<Logo size={28} />} />}>
        <ErrorState
          title="Something went wrong"
          message="Everything you saved is still on this phone."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
