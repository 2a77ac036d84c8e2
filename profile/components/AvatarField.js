import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Avatar from '../../common/components/Avatar';
import Button from '../../common/components/Button';
import Touchable from '../../common/components/Touchable';
import { useFormField } from '../../common/forms/useFormField';
import FormPhoto from '../../common/photos/FormPhoto';
import PhotoSourceSheet from '../../common/photos/PhotoSourceSheet';
import { radii, spacing } from '../../common/theme/theme';

export default function AvatarField({ control, displayName, directory }) {
  const { t } = useTranslation();
  const { value: photo, onChange } = useFormField(control, 'avatar');
  const [isChoosing, setIsChoosing] = useState(false);

  function handleChange(nextPhoto) {
    onChange(nextPhoto);
    setIsChoosing(false);
  }

  return (
    <>
      <Touchable onPress={() => setIsChoosing(true)} style={styles.field}>
        <View style={styles.frame}>
          <Avatar user={{ displayName }} size={96} />
          {photo && <FormPhoto photo={photo} />}
        </View>
        <AppText variant="label" color="accent">
          {t('profile.changePhoto')}
        </AppText>
      </Touchable>
      {isChoosing && (
        <PhotoSourceSheet
          title={t('profile.changePhoto')}
          directory={directory}
          limit={1}
          onPicked={([pickedPhoto]) => handleChange(pickedPhoto)}
          onClose={() => setIsChoosing(false)}
        >
          {photo && (
            <Button
              label={t('profile.removePhoto')}
              variant="danger"
              onPress={() => handleChange(null)}
            />
          )}
        </PhotoSourceSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  frame: { overflow: 'hidden', borderRadius: radii.pill },
});
