import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from 'react-i18next';
import AppText from '../../../common/components/AppText';
import BackButton from '../../../common/components/BackButton';
import IconButton from '../../../common/components/IconButton';
import LightStatusBar from '../../../common/components/LightStatusBar';
import GradientOverlay from '../../../common/illustrations/GradientOverlay';
import { createThemedStyles } from '../../../common/theme/createThemedStyles';
import { spacing } from '../../../common/theme/theme';
import { useTheme } from '../../../common/theme/useTheme';
import { useSharePlace } from '../../hooks/useSharePlaces';
import FavouriteButton from '../FavouriteButton';

/** Floats over the photo. Once the photo has scrolled away (`isSolid`), it is a header with the name. */
export default function PlaceTopBar({ place, isPublished, isSolid }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sharePlace = useSharePlace();
  const variant = isSolid ? 'plain' : 'overlay';

  return (
    <View style={[styles.bar, isSolid && styles.solid, { paddingTop: insets.top + spacing.xs }]}>
      {!isSolid && (
        <>
          <LightStatusBar />
          <GradientOverlay
            color={colors.photoBackdrop}
            topOpacity={0.45}
            bottomOpacity={0}
            style={styles.shade}
          />
        </>
      )}
      <BackButton variant={variant} />
      <AppText variant="row" numberOfLines={1} style={styles.name}>
        {isSolid ? place.name : ''}
      </AppText>
      {isPublished && (
        <>
          <IconButton
            icon="share-outline"
            label={t('places.sharePlace')}
            variant={variant}
            onPress={() => sharePlace(place)}
          />
          <FavouriteButton place={place} variant={variant} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  solid: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  shade: { top: 0, bottom: 0 },
  name: { flex: 1 },
}));
