import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import IconButton from '../../common/components/IconButton';
import QueryList from '../../common/components/QueryList';
import Screen from '../../common/components/Screen';
import DraftCard from '../components/DraftCard';
import SubmissionCard from '../components/SubmissionCard';
import { useDrafts } from '../hooks/useDrafts';
import { useSubmissions } from '../hooks/useSubmissions';

export default function MySubmissionsScreen({ navigation }) {
  const { t } = useTranslation();
  const drafts = useDrafts((state) => state.drafts);
  const submissionsQuery = useSubmissions();
  const openAddPlace = () => navigation.navigate('AddPlace');
  // After a lost reply a place exists while its draft is still queued. It is listed once.
  const places = submissionsQuery.data?.filter(
    (place) => !drafts.some(({ id }) => id === place.id),
  );

  const emptyState = drafts.length === 0 && (
    <EmptyState
      icon="location-outline"
      title={t('submissions.emptyTitle')}
      message={t('submissions.emptyMessage')}
      actionLabel={t('submissions.addFirst')}
      actionIcon="add"
      onAction={openAddPlace}
    />
  );

  return (
    <Screen
      title={t('submissions.title')}
      headerRight={
        <IconButton icon="add" iconSize={26} label={t('places.addPlace')} onPress={openAddPlace} />
      }
      isScrollable={false}
    >
      <QueryList
        query={{ ...submissionsQuery, data: places }}
        errorTitle={t('submissions.loadFailed')}
        header={
          drafts.length > 0 && drafts.map((draft) => <DraftCard key={draft.id} draft={draft} />)
        }
        renderItem={({ item }) => <SubmissionCard place={item} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
