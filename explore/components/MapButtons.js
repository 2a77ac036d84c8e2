import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../common/components/IconButton';
import { useIsShortScreen } from '../../common/hooks/useIsShortScreen';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { spacing } from '../../common/theme/theme';
import { useOpenAddPlace } from '../../places/hooks/useOpenAddPlace';

/** Locate and Add a place, above the `bottomInset` that the sheet covers. */
export default function MapButtons({ bottomInset, isLocating, onLocate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const openAddPlace = useOpenAddPlace();

  return (
    <View
      style={[styles.buttons, isShortScreen && styles.row, { bottom: bottomInset + spacing.md }]}
    >
      <IconButton
        variant="floating"
        icon="locate"
        label={t('explore.locate')}
        isLoading={isLocating}
        onPress={onLocate}
      />
      <IconButton
        variant="floating"
        icon="add"
        iconSize={30}
        color="onAccent"
        label={t('places.addPlace')}
        onPress={openAddPlace}
        style={styles.addButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: { position: 'absolute', right: spacing.lg, alignItems: 'center', gap: 10 },
  row: { flexDirection: 'row' },
  addButton: { width: 56, height: 56, borderWidth: 0, backgroundColor: colors.accent },
}));
