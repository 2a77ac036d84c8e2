import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../common/components/Button';
import ButtonRow from '../../common/components/ButtonRow';
import Card from '../../common/components/Card';
import Tag from '../../common/components/Tag';
import PlaceStatusTag from '../../places/components/PlaceStatusTag';
import ReasonSheet from '../../social/components/ReasonSheet';
import { useModerationAction } from '../hooks/useModerationAction';
import { usePlaceRecord } from '../hooks/useModerationQueries';
import { resolveReports } from '../services/moderationService';
import ModeratedPlaceRow from './ModeratedPlaceRow';
import Remark from './Remark';
import RemarkList from './RemarkList';

export default function ReportedPlaceCard({ entry: { place, openReportCount, isUrgent } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportsQuery = usePlaceRecord(place.id, 'openReports');

  return (
    <Card role="group" aria-label={place.name}>
      <ModeratedPlaceRow place={place}>
        <Tag
          icon="flag"
          tone={isUrgent ? 'danger' : 'warning'}
          label={t('moderation.reports.openCount', { count: openReportCount })}
        />
        {place.status !== 'published' && <PlaceStatusTag status={place.status} />}
      </ModeratedPlaceRow>
      <RemarkList
        query={reportsQuery}
        renderRemark={(report) => (
          <Remark
            title={t(`reports.reasons.${report.reason}`)}
            text={report.comment}
            userId={report.reporterId}
            time={report.createdAt}
          />
        )}
      />
      {reportsQuery.data?.length > 0 && (
        <ResolutionActions place={place} reports={reportsQuery.data} />
      )}
      <Button
        label={t('moderation.reports.correct')}
        icon="create-outline"
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('EditPlace', { placeId: place.id })}
      />
    </Card>
  );
}

function ResolutionActions({ place, reports }) {
  const { t } = useTranslation();
  const [isUpholding, setIsUpholding] = useState(false);
  const { mutate, isPending, error } = useModerationAction(
    resolveReports,
    ({ resolution }, { resolvedCount }) =>
      resolvedCount === 0
        ? t('moderation.reports.alreadyResolved')
        : t(`moderation.reports.results.${resolution}`, { name: place.name }),
  );
  const target = { placeId: place.id, reportIds: reports.map(({ id }) => id) };
  const reasonSentences = new Set(
    reports.map(({ reason }) => `${t(`reports.reasons.${reason}`)}.`),
  );

  return (
    <>
      <ButtonRow>
        <Button
          label={t('moderation.reports.dismiss')}
          variant="secondary"
          size="compact"
          isLoading={isPending && !isUpholding}
          onPress={() => mutate({ ...target, resolution: 'dismissed' })}
        />
        <Button
          label={t('moderation.reports.uphold')}
          variant="danger"
          size="compact"
          disabled={isPending}
          onPress={() => setIsUpholding(true)}
        />
      </ButtonRow>
      <ReasonSheet
        isOpen={isUpholding}
        title={t('moderation.actions.unpublish.title', { name: place.name })}
        message={t('moderation.actions.unpublish.message')}
        confirmLabel={t('moderation.reports.confirmUphold')}
        initialReason={[...reasonSentences].join(' ')}
        isLoading={isPending}
        error={error}
        onConfirm={(reason) =>
          mutate(
            { ...target, resolution: 'upheld', reason },
            { onSuccess: () => setIsUpholding(false) },
          )
        }
        onClose={() => setIsUpholding(false)}
      />
    </>
  );
}
