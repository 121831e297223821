import {Component, type ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {i18n} from '../../i18n';
import {clearQueryCache} from '../../store/queryPersistence';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches a rendering error and offers to mount the app again. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  // Cached data may have caused the error, and would then cause it again.
  private recoverFromError = async (): Promise<void> => {
    await clearQueryCache();
    this.setState({hasError: false});
  };

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScrollScreen hasOfflineBanner={false}>
        <EmptyState
          illustration="error"
          title={i18n.t('errors.crash.title')}
          message={i18n.t('errors.crash.message')}
          action={{
            label: i18n.t('errors.crash.restart'),
            icon: 'refresh',
            onPress: this.recoverFromError,
          }}
        />
      </ScrollScreen>
    );
  }
}
