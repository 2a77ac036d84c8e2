import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import Screen from '../../common/components/Screen';
import { useOpenExplore } from '../../common/hooks/useOpenExplore';

export default function LinkNotFoundScreen() {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();

  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="unlink-outline"
        tone="warning"
        title={t('links.notFoundTitle')}
        message={t('links.notFoundMessage')}
        actionLabel={t('links.explore')}
        actionIcon="compass-outline"
        onAction={openExplore}
      />
    </Screen>
  );
}
