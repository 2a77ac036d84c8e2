import { useTranslation } from 'react-i18next';
import Tag from '../../common/components/Tag';

export default function VoteTag({ decision }) {
  const { t } = useTranslation();
  return decision === 'approve' ? (
    <Tag icon="checkmark" label={t('voting.youApproved')} />
  ) : (
    <Tag icon="close" tone="danger" label={t('voting.youRejected')} />
  );
}
