import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../common/dependencies';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii } from '../../common/theme/theme';
import { useTheme } from '../../common/theme/useTheme';

const PIN_ID = 'pin';
const MINI_MAP_ZOOM = 11;

/** A fixed map with the pin of `place`, `{ category, lat, lng }`. */
export default function PlaceMiniMap({ place: { category, lat, lng }, height = 150 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { isAvailable, MapView } = useDependencies().map;
  const places = useMemo(() => [{ id: PIN_ID, category, lat, lng }], [category, lat, lng]);

  if (!isAvailable) return null;
  return (
    <View role="img" aria-label={t('places.map')} style={[styles.frame, { height }]}>
      <MapView
        key={`${lat},${lng}`}
        isInteractive={false}
        colorScheme={colorScheme}
        initialCamera={{ center: { lat, lng }, zoom: MINI_MAP_ZOOM }}
        places={places}
        selectedPlaceId={PIN_ID}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.photo,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.skeleton,
  },
}));
