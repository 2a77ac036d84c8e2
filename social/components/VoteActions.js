import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../common/components/Button';
import ErrorBanner from '../../common/components/ErrorBanner';
import { useShowToast } from '../../common/components/ToastProvider';
import { useIsOnline } from '../../common/connectivity/useIsOnline';
import { getErrorReason, OFFLINE_ERROR } from '../../common/firebase/errors';
import { spacing } from '../../common/theme/theme';
import { getErrorMessage } from '../../common/translations/getErrorMessage';
import { useCastVote } from '../hooks/useCastVote';
import { getRejectionSuggestions } from '../services/rejectionSuggestions';
import ReasonSheet from './ReasonSheet';

const MIN_WIDTH_FOR_ICONS = 360;

/**
 * Approve and Reject for `place`, and Skip when `onSkip` is given. `onDone` is called when the vote
 * is saved, and when voting on the place turns out to have closed.
 */
export default function VoteActions({ place, initialReason, onDone, onSkip }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useCastVote();
  const [isRejecting, setIsRejecting] = useState(false);
  const hasRoomForIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const shownError = isOnline ? error : OFFLINE_ERROR;

  function handleVoteError(voteError) {
    if (getErrorReason(voteError) !== 'votingClosed') return;
    showToast({ icon: 'information-circle', message: getErrorMessage(voteError) });
    onDone();
  }

  function submitVote(vote) {
    if (!isOnline) return;
    mutate({ placeId: place.id, ...vote }, { onSuccess: () => onDone(), onError: handleVoteError });
  }

  return (
    <>
      {!isRejecting && <ErrorBanner error={shownError} />}
      <View style={styles.row}>
        <Button
          label={t('voting.reject')}
          icon={hasRoomForIcons && 'close'}
          variant="danger"
          disabled={isPending || !isOnline}
          onPress={() => setIsRejecting(true)}
          style={styles.button}
        />
        {onSkip && (
          <Button
            label={t('voting.skip')}
            variant="secondary"
            disabled={isPending}
            onPress={onSkip}
            style={styles.button}
          />
        )}
        <Button
          label={t('voting.approve')}
          icon={hasRoomForIcons && 'checkmark'}
          disabled={!isOnline}
          isLoading={isPending}
          onPress={() => submitVote({ decision: 'approve' })}
          style={styles.button}
        />
      </View>
      <ReasonSheet
        isOpen={isRejecting}
        title={t('voting.rejectTitle')}
        message={t('voting.rejectMessage')}
        confirmLabel={t('voting.confirmReject')}
        initialReason={initialReason}
        suggestions={getRejectionSuggestions()}
        isLoading={isPending}
        error={shownError}
        onConfirm={(reason) => submitVote({ decision: 'reject', reason })}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
