import { getCommunitySignal } from '@wendwell/functions/domain/voting';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../common/components/AppText';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii } from '../../common/theme/theme';
import { usePlaceRecord } from '../hooks/useModerationQueries';
import Remark from './Remark';
import RemarkList from './RemarkList';

/** The votes of a pending place: a bar, the counts and the reasons for rejection. */
export default function VoteTally({ review }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { approvalCount, rejectionCount } = review;
  const signal = getCommunitySignal(review);

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {signal === null && <View style={styles.segment} />}
        {approvalCount > 0 && (
          <View style={[styles.segment, styles.approvals, { flex: approvalCount }]} />
        )}
        {rejectionCount > 0 && (
          <View style={[styles.segment, styles.rejections, { flex: rejectionCount }]} />
        )}
      </View>
      {signal === null ? (
        <AppText variant="secondary">{t('moderation.noVotes')}</AppText>
      ) : (
        <View style={styles.counts}>
          <AppText variant="secondary">
            {t('moderation.tally', { approvalCount, rejectionCount })}
          </AppText>
          <AppText variant="label">
            {t('moderation.percent', { value: Math.round(signal * 100) })}
          </AppText>
        </View>
      )}
      {rejectionCount > 0 && <RejectionReasons placeId={review.id} />}
    </>
  );
}

function RejectionReasons({ placeId }) {
  const votesQuery = usePlaceRecord(placeId, 'rejectingVotes');
  return (
    <RemarkList
      query={votesQuery}
      renderRemark={(vote) => (
        <Remark text={vote.reason} userId={vote.voterId} time={vote.createdAt} />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.skeleton },
  approvals: { backgroundColor: colors.accent },
  rejections: { backgroundColor: colors.danger },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
