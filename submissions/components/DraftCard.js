import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import ButtonRow from '../../common/components/ButtonRow';
import Card from '../../common/components/Card';
import ConfirmSheet from '../../common/components/ConfirmSheet';
import ProgressBar from '../../common/components/ProgressBar';
import Tag from '../../common/components/Tag';
import FormPhoto from '../../common/photos/FormPhoto';
import { formatTimeAgo, joinDetails } from '../../common/translations/formatters';
import { getErrorMessage } from '../../common/translations/getErrorMessage';
import CategoryIllustration from '../../places/components/CategoryIllustration';
import { useDrafts, useSendProgress } from '../hooks/useDrafts';
import SubmissionSummary from './SubmissionSummary';

const TONES_BY_STATUS = {
  draft: 'neutral',
  queued: 'warning',
  sending: 'accent',
  refused: 'danger',
};

function getDraftStatus(draft, progress) {
  if (progress !== null) return 'sending';
  if (draft.isQueued) return 'queued';
  return draft.refusal ? 'refused' : 'draft';
}

export default function DraftCard({ draft }) {
  const { t } = useTranslation();
  const progress = useSendProgress(draft.id);
  const status = getDraftStatus(draft, progress);
  const { name, town, category, photos } = draft.values;
  const cover =
    photos.length > 0 ? (
      <FormPhoto photo={photos[0]} />
    ) : (
      <CategoryIllustration category={category ?? 'other'} seed={draft.id} />
    );

  return (
    <Card>
      <SubmissionSummary
        cover={cover}
        name={name.trim() || t('submissions.untitled')}
        details={joinDetails([town, formatTimeAgo(draft.updatedAt)])}
        tag={
          <Tag label={t(`submissions.draftStatuses.${status}`)} tone={TONES_BY_STATUS[status]} />
        }
      />
      {draft.refusal && (
        <AppText variant="secondary" color="danger">
          {getErrorMessage(draft.refusal)}
        </AppText>
      )}
      {status === 'sending' ? (
        <ProgressBar progress={progress} label={t('submissions.sendingTitle')} />
      ) : (
        <DraftActions draft={draft} />
      )}
    </Card>
  );
}

/** A queued draft cannot be edited: an attempt whose reply was lost may already have created its place. */
function DraftActions({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useDrafts((state) => state.sync);
  const removeDraft = useDrafts((state) => state.removeDraft);
  const removal = useMutation({ mutationFn: () => removeDraft(draft.id) });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ButtonRow>
        <Button
          label={t('submissions.discard')}
          variant="danger"
          size="compact"
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label={draft.isQueued ? t('submissions.sendNow') : t('submissions.continue')}
          variant="secondary"
          size="compact"
          onPress={
            draft.isQueued ? sync : () => navigation.navigate('AddPlace', { draftId: draft.id })
          }
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title={t('submissions.discardTitle')}
          message={t('submissions.discardMessage')}
          confirmLabel={t('submissions.discardDraft')}
          error={removal.error}
          onConfirm={removal.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
