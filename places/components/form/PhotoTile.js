import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../common/components/AppText';
import Icon from '../../../common/components/Icon';
import Touchable from '../../../common/components/Touchable';
import FormPhoto from '../../../common/photos/FormPhoto';
import { createThemedStyles } from '../../../common/theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../common/theme/theme';

export default function PhotoTile({ photo, index, onMakeCover, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = index + 1;

  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={t('placeForm.makeCover', { number })}
        onPress={onMakeCover}
        style={styles.photo}
      >
        <FormPhoto photo={photo} />
      </Touchable>
      {index === 0 && (
        <View style={[styles.badge, styles.coverBadge]}>
          <AppText variant="tag" color="onPhoto" maxFontSizeMultiplier={1.2}>
            {t('placeForm.cover')}
          </AppText>
        </View>
      )}
      <Touchable
        aria-label={t('placeForm.removePhoto', { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.badge}>
          <Icon name="close" size={16} color="onPhoto" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.skeleton,
  },
  photo: { flex: 1 },
  badge: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.photoOverlay },
  coverBadge: { position: 'absolute', left: 5, bottom: 5, paddingHorizontal: spacing.sm },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 5,
  },
}));
