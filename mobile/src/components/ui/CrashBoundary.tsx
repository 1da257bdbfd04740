import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { reportError } from '../../platform/crash-reports';
import { Trouble } from './Trouble';

interface CrashBoundaryProps {
  children: ReactNode;
}

/** Reports a screen that throws, and offers a fresh start instead of a blank app. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    reportError(error);
  }

  render(): ReactNode {
    return this.state.crashed ? (
      <Trouble
        message={i18n.t('common.crashed')}
        onRetry={() => this.setState({ crashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
