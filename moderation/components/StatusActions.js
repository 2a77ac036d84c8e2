import { REPORT_REASONS } from '@wendwell/functions/domain/report';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../common/components/Button';
import ButtonRow from '../../common/components/ButtonRow';
import ReasonSheet from '../../social/components/ReasonSheet';
import { getRejectionSuggestions } from '../../social/services/rejectionSuggestions';
import { useModerationAction } from '../hooks/useModerationAction';
import { moderatePlace } from '../services/moderationService';

/** The status changes that are legal for `place`. `size` is the buttons'. */
export default function StatusActions({ place, size }) {
  const { t } = useTranslation();
  const [isAskingReason, setIsAskingReason] = useState(false);
  const { mutate, isPending, error } = useModerationAction(moderatePlace, ({ action }) =>
    t(`moderation.actions.${action}.done`, { name: place.name }),
  );
  const isUnderReview = place.status === 'pending';
  const addingAction = isUnderReview ? 'publish' : 'restore';
  const removingAction = isUnderReview ? 'reject' : 'unpublish';

  const addButton = {
    label: t(`moderation.actions.${addingAction}.label`),
    isLoading: isPending,
    onPress: () => mutate({ placeId: place.id, action: addingAction }),
  };
  const removeButton = {
    label: t(`moderation.actions.${removingAction}.label`),
    variant: 'danger',
    disabled: isPending,
    onPress: () => setIsAskingReason(true),
  };

  function handleReason(reason) {
    mutate(
      { placeId: place.id, action: removingAction, reason },
      { onSuccess: () => setIsAskingReason(false) },
    );
  }

  return (
    <>
      {isUnderReview && (
        <ButtonRow>
          <Button size={size} {...removeButton} />
          <Button size={size} {...addButton} />
        </ButtonRow>
      )}
      {place.status === 'published' && <Button size={size} {...removeButton} />}
      {place.status === 'unpublished' && <Button size={size} {...addButton} />}
      <ReasonSheet
        isOpen={isAskingReason}
        title={t(`moderation.actions.${removingAction}.title`, { name: place.name })}
        message={t(`moderation.actions.${removingAction}.message`)}
        confirmLabel={t(`moderation.actions.${removingAction}.confirm`)}
        suggestions={
          isUnderReview
            ? getRejectionSuggestions()
            : REPORT_REASONS.map((reason) => t(`reports.reasons.${reason}`))
        }
        isLoading={isPending}
        error={error}
        onConfirm={handleReason}
        onClose={() => setIsAskingReason(false)}
      />
    </>
  );
}
