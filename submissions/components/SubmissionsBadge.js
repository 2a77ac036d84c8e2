import { useTranslation } from 'react-i18next';
import Tag from '../../common/components/Tag';
import { useDrafts } from '../hooks/useDrafts';
import { usePendingSubmissionCount } from '../hooks/useSubmissions';

/** The number of unsent drafts or, without any, of places waiting for review. */
export default function SubmissionsBadge() {
  const { t } = useTranslation();
  const draftCount = useDrafts(({ drafts }) => drafts.length);
  const { data: pendingCount } = usePendingSubmissionCount();

  if (draftCount > 0)
    return <Tag tone="neutral" label={t('submissions.unsentCount', { count: draftCount })} />;
  if (pendingCount > 0)
    return <Tag tone="warning" label={t('submissions.pendingCount', { value: pendingCount })} />;
  return null;
}
