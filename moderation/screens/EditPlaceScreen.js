import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import QueryContent from '../../common/components/QueryContent';
import Screen from '../../common/components/Screen';
import { useDependencies } from '../../common/dependencies';
import DiscardChangesGuard from '../../common/forms/DiscardChangesGuard';
import PlaceFormFields from '../../places/components/form/PlaceFormFields';
import { fetchPlace } from '../../places/services/placeService';
import InAppBookingFields from '../components/InAppBookingFields';
import { useModerationAction } from '../hooks/useModerationAction';
import { editPlace } from '../services/moderationService';
import { getPlaceEditorSchema, toPlaceEditorValues } from '../services/placeEditorForm';

const PHOTO_DIRECTORY = 'place-editor';

export default function EditPlaceScreen({ route }) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { placeId } = route.params;
  // Never a cached copy: saving one would undo a colleague's later edit.
  const placeQuery = useQuery({
    queryKey: ['editedPlace', placeId],
    queryFn: () => fetchPlace(dependencies, placeId),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (placeQuery.data) return <PlaceEditor place={placeQuery.data} />;
  return (
    <Screen title={t('moderation.editor.title')}>
      <QueryContent query={placeQuery}>
        {() => (
          <EmptyState icon="trail-sign-outline" tone="neutral" title={t('errors.placeNotFound')} />
        )}
      </QueryContent>
    </Screen>
  );
}

function PlaceEditor({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useDependencies();
  const form = useForm({
    resolver: zodResolver(getPlaceEditorSchema(place)),
    defaultValues: toPlaceEditorValues(place),
  });
  const { mutate, isPending, isSuccess } = useModerationAction(editPlace, () =>
    t('moderation.editor.saved'),
  );
  const handleSave = form.handleSubmit(({ photos, inAppBooking, ...content }) =>
    mutate({ placeId: place.id, content, photos, inAppBooking }),
  );

  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  useEffect(
    () => () => {
      // Files that cannot be removed now are removed when the next editor closes.
      files.removeDirectory(PHOTO_DIRECTORY).catch(() => null);
    },
    [files],
  );

  return (
    <Screen
      title={t('moderation.editor.title')}
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={handleSave} />}
    >
      <PlaceFormFields form={form} photoDirectory={PHOTO_DIRECTORY} />
      <InAppBookingFields control={form.control} />
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}
