import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../firebase/errors';
import { getErrorMessage } from '../translations/getErrorMessage';
import EmptyState from './EmptyState';

/** Stands in for content that could not be loaded: the cause of `error`, and Retry. */
export default function ErrorState({ error, title, onRetry, isRetrying, isCompact }) {
  const { t } = useTranslation();
  const isConnectionFailure = isConnectionError(error);

  return (
    <EmptyState
      icon={isConnectionFailure ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isConnectionFailure ? 'warning' : 'danger'}
      title={title ?? t('common.loadFailed')}
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      actionIcon="refresh"
      isActionLoading={isRetrying}
      onAction={onRetry}
      isCompact={isCompact}
    />
  );
}
