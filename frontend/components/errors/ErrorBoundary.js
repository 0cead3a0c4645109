import { Component } from 'react';

/** Renders `renderFallback(retry)` in place of children that throw. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const retry = () => this.setState({ hasError: false });
    return this.state.hasError ? this.props.renderFallback(retry) : this.props.children;
  }
}
