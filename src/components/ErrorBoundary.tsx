import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from './ErrorView';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Shows a recovery screen after a render error. Recovering mounts the children anew. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function RecoveryScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorView
        heading={t('common.crash.heading')}
        message={t('common.crash.message')}
        retryLabel={t('common.crash.restart')}
        onRetry={onRestart}
      />
    </Screen>
  );
}
