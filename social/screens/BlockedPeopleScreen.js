import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import Screen from '../../common/components/Screen';
import PeopleList from '../components/PeopleList';
import { useBlocks } from '../hooks/useBlocks';

export default function BlockedPeopleScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('blocks.title')} isScrollable={false}>
      <PeopleList
        query={useBlocks()}
        emptyState={
          <EmptyState
            icon="ban-outline"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
