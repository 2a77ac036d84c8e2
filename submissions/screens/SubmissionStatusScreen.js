import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import ProgressBar from '../../common/components/ProgressBar';
import Screen from '../../common/components/Screen';
import PushPermissionBanner from '../../common/push/PushPermissionBanner';
import { playSuccessHaptic } from '../../common/services/haptics';
import { spacing } from '../../common/theme/theme';
import { getErrorMessage } from '../../common/translations/getErrorMessage';
import { useDraft, useSendProgress } from '../hooks/useDrafts';

/** Follows the queued draft `params.draftId`, which leaves the store once its place exists. */
export default function SubmissionStatusScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { draftId } = route.params;
  const draft = useDraft(draftId);
  const isSent = draft === undefined;

  useEffect(() => {
    if (isSent) playSuccessHaptic();
  }, [isSent]);

  const footer = (
    <>
      {draft?.refusal ? (
        <Button
          label={t('submissions.editDraft')}
          onPress={() => navigation.replace('AddPlace', { draftId })}
        />
      ) : (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      )}
      <Button
        label={t('submissions.viewAll')}
        variant="secondary"
        onPress={() => navigation.popTo('MySubmissions')}
      />
    </>
  );

  return (
    <Screen title="" headerVariant="close" footer={footer}>
      {isSent ? (
        <EmptyState
          icon="checkmark-circle"
          title={t('submissions.thanks')}
          message={t('submissions.thanksHint')}
        />
      ) : (
        <UnsentState draft={draft} />
      )}
      {isSent && <PushPermissionBanner message={t('submissions.pushOffer')} />}
    </Screen>
  );
}

function UnsentState({ draft }) {
  const { t } = useTranslation();
  const progress = useSendProgress(draft.id);

  if (draft.refusal) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('submissions.refusedTitle')}
        message={getErrorMessage(draft.refusal)}
      />
    );
  }
  if (progress === null) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('submissions.queuedTitle')}
        message={t('submissions.queuedHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-upload-outline"
      title={t('submissions.sendingTitle')}
      message={t('submissions.sendingHint')}
    >
      <View style={styles.progress}>
        <ProgressBar progress={progress} label={t('submissions.sendingTitle')} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', margin: spacing.lg },
});
