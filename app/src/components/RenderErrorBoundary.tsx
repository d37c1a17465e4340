import { Component, type ReactNode } from 'react';
import { i18n } from '@i18n/i18n';
import { FailureView } from './ui';

/** Replaces a tree that threw with a retry button. Records live outside React, so none is lost. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureView
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
