import { Component, type ComponentType, type ReactNode } from 'react';

export type FallbackProps = { onRetry: () => void };

type Props = { Fallback: ComponentType<FallbackProps>; children: ReactNode };

export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? <Fallback onRetry={() => this.setState({ hasError: false })} /> : children;
  }
}
