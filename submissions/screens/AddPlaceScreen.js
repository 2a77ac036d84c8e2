import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import GuidelinesRow from '../../auth/components/GuidelinesRow';
import { useUserId } from '../../auth/hooks/useSession';
import Button from '../../common/components/Button';
import ErrorBanner from '../../common/components/ErrorBanner';
import ListGroup from '../../common/components/ListGroup';
import Screen from '../../common/components/Screen';
import PlaceFormFields from '../../places/components/form/PlaceFormFields';
import PlaceStatusBanner from '../../places/components/detail/PlaceStatusBanner';
import {
  EMPTY_PLACE_FORM_VALUES,
  placeFormSchema,
  toPlaceFormValues,
} from '../../places/services/placeForm';
import DuplicateSheet from '../components/DuplicateSheet';
import UnfinishedDraftBanner from '../components/UnfinishedDraftBanner';
import { useDraftAutosave } from '../hooks/useDraftAutosave';
import { useDraft } from '../hooks/useDrafts';
import { useSubmitDraft } from '../hooks/useSubmitDraft';
import { getDraftDirectory } from '../services/draftStore';

function getInitialValues(draft, rejectedPlace) {
  if (draft) return draft.values;
  return rejectedPlace ? toPlaceFormValues(rejectedPlace) : EMPTY_PLACE_FORM_VALUES;
}

/** Starts empty, from the draft `params.draftId`, or from a copy of `params.rejectedPlace`. */
export default function AddPlaceScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const [draftId] = useState(() => params.draftId ?? randomUUID());
  const draft = useDraft(draftId);
  const [initialValues] = useState(() => getInitialValues(draft, params.rejectedPlace));
  const form = useForm({ resolver: zodResolver(placeFormSchema), defaultValues: initialValues });
  const autosave = useDraftAutosave(form, draftId);
  const submission = useSubmitDraft(form, draftId);

  const footer = (
    <>
      <ErrorBanner error={submission.error ?? autosave.error} />
      <Button
        label={t('submissions.submit')}
        isLoading={submission.isPending}
        onPress={submission.submitDraft}
      />
    </>
  );

  return (
    <Screen
      title={t('places.addPlace')}
      headerVariant="close"
      headerRight={autosave.isSaved && t('submissions.saved')}
      footer={footer}
    >
      {initialValues === EMPTY_PLACE_FORM_VALUES && !draft && <UnfinishedDraftBanner />}
      {params.rejectedPlace && <PlaceStatusBanner place={params.rejectedPlace} />}
      <ErrorBanner title={t('submissions.refusedTitle')} error={draft?.refusal} />
      <PlaceFormFields
        form={form}
        photoDirectory={getDraftDirectory(userId, draftId)}
        shouldLocate={initialValues.lat === null}
      />
      <ListGroup>
        <GuidelinesRow />
      </ListGroup>
      {submission.duplicates.length > 0 && (
        <DuplicateSheet
          duplicates={submission.duplicates}
          onSubmitAnyway={submission.queueSubmission}
          onClose={submission.dismissDuplicates}
        />
      )}
    </Screen>
  );
}
