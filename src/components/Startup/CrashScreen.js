import {ErrorState} from '~/common/EmptyState/ErrorState';
import {Screen} from '~/common/Screen/Screen';
import {t} from '~/localization';

/** The root error boundary's fallback. Its button restarts the store from what is stored. */
export const CrashScreen = ({resetErrorBoundary}) => (
  <Screen>
    <ErrorState
      title={t('startup.crashTitle')}
      message={t('startup.crashMessage')}
      retryLabel={t('startup.restart')}
      onRetry={resetErrorBoundary}
    />
  </Screen>
);
