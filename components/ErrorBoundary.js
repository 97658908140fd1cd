import { Component } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Contains a render error. onGoBack, when given, offers a way to leave the screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This screen ran into a problem"
        message="Your work is not affected. Try the screen again."
        actionLabel="Try again"
        onAction={() => this.setState({ hasError: false })}
      >
        {this.props.onGoBack && (
          <Button variant="link" label="Go back" onPress={this.props.onGoBack} />
        )}
      </EmptyState>
    );
  }
}
