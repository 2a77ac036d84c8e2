import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import Screen from '../../common/components/Screen';

export default function LinkNotFoundScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="unlink-outline"
        tone="warning"
        title={t('links.notFoundTitle')}
        message={t('links.notFoundMessage')}
        actionLabel={t('links.explore')}
        actionIcon="compass-outline"
        onAction={() => navigation.popTo('Tabs', { screen: 'Explore' })}
      />
    </Screen>
  );
}
