import { useTranslation } from 'react-i18next';
import Card from '../../common/components/Card';
import SectionHeader from '../../common/components/SectionHeader';
import { usePlaceRecord } from '../hooks/useModerationQueries';
import Remark from './Remark';
import RemarkList from './RemarkList';

/** Who decided what about a place, newest first. */
export default function PlaceHistory({ placeId }) {
  const { t } = useTranslation();
  const entriesQuery = usePlaceRecord(placeId, 'auditEntries');

  function describeEntry({ reason, details }) {
    const fieldLabels = details?.changedFields?.map((fieldName) =>
      t(`moderation.history.fields.${fieldName}`),
    );
    return reason ?? [...new Set(fieldLabels)].join(', ');
  }

  return (
    <>
      <SectionHeader title={t('moderation.history.title')} />
      <Card>
        <RemarkList
          query={entriesQuery}
          emptyText={t('moderation.history.empty')}
          renderRemark={(entry) => (
            <Remark
              title={t(`moderation.history.actions.${entry.action}`)}
              text={describeEntry(entry)}
              userId={entry.moderatorId}
              time={entry.createdAt}
            />
          )}
        />
      </Card>
    </>
  );
}
