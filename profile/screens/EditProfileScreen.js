import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema, USER_LIMITS } from '@wendwell/functions/domain/user';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../auth/hooks/useOwnProfile';
import { getAvatarDirectory } from '../../auth/services/profileService';
import Button from '../../common/components/Button';
import ErrorBanner from '../../common/components/ErrorBanner';
import Screen from '../../common/components/Screen';
import DiscardChangesGuard from '../../common/forms/DiscardChangesGuard';
import FormTextField from '../../common/forms/FormTextField';
import { toFormPhoto } from '../../common/photos/photoService';
import AvatarField from '../components/AvatarField';
import { useUpdateProfile } from '../hooks/useUpdateProfile';

// `loose` passes the `avatar` field through.
const profileFormSchema = profileSchema.loose();

export default function EditProfileScreen({ navigation }) {
  const { data: profile } = useOwnProfile();
  return profile ? <ProfileForm profile={profile} onSaved={navigation.goBack} /> : null;
}

function ProfileForm({ profile, onSaved }) {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, error } = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName: profile.displayName,
      bio: profile.bio ?? '',
      avatar: profile.avatarUrl && toFormPhoto(profile.avatarUrl),
    },
  });

  // An effect, so that the screen closes after DiscardChangesGuard has stopped blocking.
  useEffect(() => {
    if (isSuccess) onSaved();
  }, [isSuccess, onSaved]);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('common.save')}
        isLoading={isPending}
        onPress={handleSubmit((values) => mutate(values))}
      />
    </>
  );

  return (
    <Screen title={t('profile.editTitle')} footer={footer}>
      <AvatarField
        control={control}
        displayName={profile.displayName}
        directory={getAvatarDirectory(profile.id)}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('profile.bio')}
        placeholder={t('profile.bioPlaceholder')}
        characterLimit={USER_LIMITS.bioMax}
        multiline
      />
      <DiscardChangesGuard hasChanges={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
