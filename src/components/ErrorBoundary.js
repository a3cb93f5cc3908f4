import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.js';

function CrashNotice({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
  }
}
