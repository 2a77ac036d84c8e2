import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../translations/getErrorMessage';
import Banner from './Banner';

/** Shows the cause of `error`, under `title` if given. Renders nothing when `error` is null. */
export default function ErrorBanner({ error, title, onRetry, style }) {
  const { t } = useTranslation();
  if (!error) return null;

  const cause = getErrorMessage(error);
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      title={title ?? cause}
      message={title && cause}
      actionLabel={onRetry && t('common.retry')}
      onAction={() => onRetry()}
      style={style}
    />
  );
}
