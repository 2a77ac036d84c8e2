import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDependencies } from '../../common/dependencies';
import { spacing } from '../../common/theme/theme';
import PhotoCounter from './PhotoCounter';
import PlaceCover from './PlaceCover';

/** The photos of `place` as swipeable pages. A tap opens the zoomable viewer. */
export default function PlacePhotoPager({ place, height, counterInset = 0 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Pager } = useDependencies();
  const [pageIndex, setPageIndex] = useState(0);
  const photoUrls = place.photoUrls ?? [place.coverPhotoUrl].filter(Boolean);

  if (photoUrls.length === 0) return <PlaceCover place={place} style={{ height }} />;
  return (
    <View style={{ height }}>
      <Pager onIndexChange={setPageIndex} style={styles.fill}>
        {photoUrls.map((photoUrl, index) => (
          <View key={photoUrl} collapsable={false} style={styles.page}>
            <Pressable
              role="button"
              aria-label={t('places.openPhoto', { number: index + 1, total: photoUrls.length })}
              onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })}
              style={styles.fill}
            >
              <PlaceCover
                place={place}
                photoUrl={photoUrl}
                isFullSize={index <= pageIndex}
                style={styles.fill}
              />
            </Pressable>
          </View>
        ))}
      </Pager>
      <PhotoCounter
        index={pageIndex}
        photoCount={photoUrls.length}
        style={[styles.counter, { bottom: counterInset + spacing.md }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', height: '100%' },
  counter: { position: 'absolute', right: spacing.md },
});
