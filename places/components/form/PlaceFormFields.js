import { CATEGORIES, PLACE_LIMITS } from '@wendwell/functions/domain/place';
import { useTranslation } from 'react-i18next';
import FormSelectField from '../../../common/forms/FormSelectField';
import FormTextField from '../../../common/forms/FormTextField';
import { CATEGORY_ICONS } from '../../../common/theme/categoryIcons';
import { categoryColors } from '../../../common/theme/theme';
import ImpactTagsField from './ImpactTagsField';
import LocationFields from './LocationFields';
import PhotosField from './PhotosField';

const URL_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'done',
};

/**
 * The fields of placeFormSchema, for the react-hook-form `form`. New photos are stored under
 * `photoDirectory`. With `shouldLocate`, the pin starts at the user's position.
 */
export default function PlaceFormFields({ form, photoDirectory, shouldLocate = false }) {
  const { t } = useTranslation();
  const { control } = form;
  const categoryOptions = CATEGORIES.map((category) => ({
    value: category,
    label: t(`categories.${category}`),
    icon: CATEGORY_ICONS[category],
    iconColor: categoryColors[category],
  }));

  return (
    <>
      <PhotosField control={control} directory={photoDirectory} />
      <FormTextField
        control={control}
        name="name"
        label={t('placeForm.name')}
        placeholder={t('placeForm.namePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormSelectField
        control={control}
        name="category"
        label={t('placeForm.category')}
        placeholder={t('placeForm.categoryPlaceholder')}
        options={categoryOptions}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('placeForm.description')}
        placeholder={t('placeForm.descriptionPlaceholder')}
        characterLimit={PLACE_LIMITS.descriptionMax}
        multiline
      />
      <ImpactTagsField control={control} />
      <LocationFields form={form} shouldLocate={shouldLocate} />
      <FormTextField
        control={control}
        name="website"
        label={t('places.website')}
        placeholder={t('common.optional')}
        {...URL_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="partnerUrl"
        label={t('placeForm.partnerUrl')}
        placeholder={t('common.optional')}
        hint={t('placeForm.partnerUrlHint')}
        {...URL_INPUT_PROPS}
      />
    </>
  );
}
