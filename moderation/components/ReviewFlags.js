import { isCommunityApproved } from '@wendwell/functions/domain/voting';
import { useTranslation } from 'react-i18next';
import Tag from '../../common/components/Tag';

export default function ReviewFlags({ review }) {
  const { t } = useTranslation();
  return (
    <>
      {isCommunityApproved(review) && (
        <Tag icon="checkmark-circle" label={t('moderation.communityApproved')} />
      )}
      {review.duplicatePlaceIds?.length > 0 && (
        <Tag icon="copy" tone="warning" label={t('moderation.possibleDuplicate')} />
      )}
    </>
  );
}
