import { Component, type ReactNode } from 'react';
import { Stopped } from './Stopped';

/** A screen that fails to load or draw leaves a way back in, not a blank page. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? <Stopped reason="failed" /> : this.props.children;
  }
}
