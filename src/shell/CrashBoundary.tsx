import { Component, type ReactNode } from 'react';
import { reportError } from '../services/runtime';
import { Setback } from './Setback';

interface CrashBoundaryProps {
  onRetry: () => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  private readonly retry = () => {
    this.props.onRetry();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    return this.state.hasCrashed ? <Setback kind="crashed" onRetry={this.retry} /> : this.props.children;
  }
}
