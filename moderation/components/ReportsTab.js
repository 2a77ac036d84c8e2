import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import QueryList from '../../common/components/QueryList';
import { useModerationQueue } from '../hooks/useModerationQueries';
import { getReportQueuePage } from '../services/queueService';
import QueueSkeleton from './QueueSkeleton';
import ReportedPlaceCard from './ReportedPlaceCard';

export default function ReportsTab() {
  const { t } = useTranslation();
  const queueQuery = useModerationQueue('reports', getReportQueuePage);

  return (
    <QueryList
      query={queueQuery}
      skeleton={<QueueSkeleton />}
      emptyState={
        <EmptyState
          icon="flag-outline"
          title={t('moderation.reports.empty')}
          message={t('moderation.reports.emptyMessage')}
        />
      }
      renderItem={({ item }) => <ReportedPlaceCard entry={item} />}
    />
  );
}
