import { PLACE_LIMITS } from '@wendwell/functions/domain/place';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../common/components/AppText';
import Icon from '../../../common/components/Icon';
import Touchable from '../../../common/components/Touchable';
import Field from '../../../common/forms/Field';
import { useFormField } from '../../../common/forms/useFormField';
import { useScrollOnFocus } from '../../../common/forms/useScrollOnFocus';
import PhotoSourceSheet from '../../../common/photos/PhotoSourceSheet';
import { createThemedStyles } from '../../../common/theme/createThemedStyles';
import { radii, spacing } from '../../../common/theme/theme';
import PhotoTile from './PhotoTile';

const { photoMax } = PLACE_LIMITS;

export default function PhotosField({ control, directory }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value: photos, onChange, setFocusTarget, error } = useFormField(control, 'photos');
  const fieldRef = useScrollOnFocus(setFocusTarget);
  const [isAdding, setIsAdding] = useState(false);
  const getOtherPhotos = (photo) => photos.filter(({ id }) => id !== photo.id);

  function handlePicked(newPhotos) {
    onChange([...photos, ...newPhotos]);
    setIsAdding(false);
  }

  return (
    <Field ref={fieldRef} error={error} hint={photos.length > 1 && t('placeForm.coverHint')}>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <PhotoTile
              photo={photo}
              index={index}
              onMakeCover={() => onChange([photo, ...getOtherPhotos(photo)])}
              onRemove={() => onChange(getOtherPhotos(photo))}
            />
          </View>
        ))}
        {photos.length < photoMax && (
          <View style={[styles.cell, photos.length === 0 && styles.wideCell]}>
            <Touchable
              aria-label={t('placeForm.addPhotos')}
              onPress={() => setIsAdding(true)}
              style={[styles.addTile, error && styles.invalid]}
            >
              <Icon name="camera-outline" size={24} color="accent" />
              <AppText variant="secondary" align="center">
                {photos.length === 0
                  ? t('placeForm.photoRange', { total: photoMax })
                  : t('placeForm.photoCount', { number: photos.length, total: photoMax })}
              </AppText>
            </Touchable>
          </View>
        )}
      </View>
      {isAdding && (
        <PhotoSourceSheet
          title={t('placeForm.addPhotos')}
          directory={directory}
          limit={photoMax - photos.length}
          onPicked={handlePicked}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', height: 104, padding: spacing.xs },
  wideCell: { width: '100%' },
  addTile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  invalid: { borderColor: colors.danger },
}));
