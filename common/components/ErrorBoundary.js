import { Component } from 'react';
import { i18n } from '../translations/i18n';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Replaces a tree that threw while rendering with a screen that mounts it again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          actionLabel={i18n.t('crash.restart')}
          actionIcon="refresh"
          onAction={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
