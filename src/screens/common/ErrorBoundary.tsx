import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {clearQueryCache} from '../../store/queryPersistence';

interface ErrorBoundaryState {
  hasError: boolean;
}

function CrashScreen({onRestart}: {onRestart: () => void}): ReactElement {
  const {t} = useTranslation();

  return (
    <ScrollScreen hasOfflineBanner={false}>
      <EmptyState
        illustration="error"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        action={{
          label: t('errors.crash.restart'),
          icon: 'refresh',
          onPress: onRestart,
        }}
      />
    </ScrollScreen>
  );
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
    return this.state.hasError ? (
      <CrashScreen onRestart={this.recoverFromError} />
    ) : (
      this.props.children
    );
  }
}
