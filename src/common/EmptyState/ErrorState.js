import CircleAlert from 'lucide-react-native/icons/circle-alert';

import {Button} from '~/common/Button/Button';
import {t} from '~/localization';
import {tones} from '~/theme';

import {EmptyState} from './EmptyState';

export const ErrorState = ({
  title = t('common.loadFailedTitle'),
  message = t('common.loadFailedMessage'),
  retryLabel = t('common.retry'),
  onRetry,
  children,
}) => (
  <EmptyState
    icon={CircleAlert}
    tone={tones.amber}
    title={title}
    message={message}>
    <Button variant="primary" label={retryLabel} onPress={onRetry} />
    {children}
  </EmptyState>
);
