import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import BackButton from '../../common/components/BackButton';
import LightStatusBar from '../../common/components/LightStatusBar';
import Photo from '../../common/photos/Photo';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { spacing } from '../../common/theme/theme';
import PhotoCounter from '../components/PhotoCounter';

export default function PhotoViewerScreen({ route }) {
  const { photoUrls, initialIndex } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  const renderPhoto = useCallback(
    (photoUrl) => (
      <View style={{ width, height }}>
        <Photo photoUrl={photoUrl} isFullSize contentFit="contain" />
      </View>
    ),
    [height, width],
  );

  return (
    <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={styles.screen}>
      <LightStatusBar />
      <Gallery
        data={photoUrls}
        keyExtractor={(photoUrl) => photoUrl}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        onIndexChange={setPhotoIndex}
        windowSize={3}
        maxScale={4}
      />
      <View style={[styles.bar, { top: insets.top + spacing.xs }]}>
        <BackButton isClose variant="overlay" />
        <PhotoCounter index={photoIndex} photoCount={photoUrls.length} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackdrop },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
