import { Component, type PropsWithChildren } from 'react';

import { FailureScreen } from '@/components/failure-screen';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your stories and profiles are safe."
        action={{ label: 'Back to Home', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
