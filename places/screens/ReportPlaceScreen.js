import { useTranslation } from 'react-i18next';
import { useUserId } from '../../auth/hooks/useSession';
import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import Screen from '../../common/components/Screen';
import { useGoBack } from '../../common/hooks/useGoBack';
import { formatDate } from '../../common/translations/formatters';
import ReportForm from '../components/ReportForm';
import { usePlace } from '../hooks/usePlace';
import { useReport } from '../hooks/useReport';

export default function ReportPlaceScreen({ route }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const userId = useUserId();
  const { data: place } = usePlace(placeId);
  const { openReportQuery, sendMutation } = useReport(placeId);
  const openReport = openReportQuery.data;

  if (sendMutation.isSuccess) {
    return (
      <ReportNotice
        icon="checkmark"
        title={t('reports.received')}
        message={t('reports.receivedMessage')}
      />
    );
  }
  if (openReport) {
    const message = t('reports.alreadyOpenMessage', {
      reason: t(`reports.reasons.${openReport.reason}`),
      date: formatDate(openReport.createdAt),
    });
    return <ReportNotice icon="flag-outline" title={t('reports.alreadyOpen')} message={message} />;
  }
  // A guest who taps Report can turn out to be the submitter after signing in.
  if (place?.submittedBy === userId) {
    return <ReportNotice icon="person-outline" tone="neutral" title={t('reports.ownPlace')} />;
  }
  return <ReportForm place={place} sendMutation={sendMutation} />;
}

function ReportNotice(emptyStateProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen
      title={t('reports.title')}
      headerVariant="close"
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <EmptyState {...emptyStateProps} />
    </Screen>
  );
}
