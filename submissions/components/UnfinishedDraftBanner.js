import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../common/components/Banner';
import { useDrafts } from '../hooks/useDrafts';

/** On an empty form, offers to continue the most recent unfinished draft. */
export default function UnfinishedDraftBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDrafts(({ drafts }) => drafts.find(({ isQueued }) => !isQueued));

  if (!draft) return null;
  return (
    <Banner
      icon="document-text"
      title={draft.values.name.trim() || t('submissions.untitled')}
      message={t('submissions.unfinishedDraft')}
      actionLabel={t('submissions.continue')}
      onAction={() => navigation.replace('AddPlace', { draftId: draft.id })}
    />
  );
}
