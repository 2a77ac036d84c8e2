import { Image } from 'expo-image';
import { createContext, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useDependencies } from '../dependencies';

const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: '180ms' };

/** Maps a `photoUrl` to the file URI of its thumbnail, for photos that are saved on the device. */
export const SavedThumbnailsContext = createContext({});

/**
 * Fills its parent with the photo at `photoUrl` (`/photos/<id>`). It loads only the thumbnail
 * unless `isFullSize` is true; then the thumbnail shows until the full photo has arrived.
 */
export default function Photo({ photoUrl, isFullSize, contentFit = 'cover', onError }) {
  const { webBaseUrl } = useDependencies().config;
  const savedThumbnailUri = useContext(SavedThumbnailsContext)[photoUrl];
  const fullSizeUri = `${webBaseUrl}${photoUrl}`;
  const thumbnailUri = savedThumbnailUri ?? `${fullSizeUri}/thumbnail`;
  const uris = isFullSize ? [thumbnailUri, fullSizeUri] : [thumbnailUri];

  return uris.map((uri) => (
    <FadingImage key={uri} uri={uri} contentFit={contentFit} onError={onError} />
  ));
}

// expo-image's own `transition` hides an image whose load event fires twice.
function FadingImage({ uri, ...imageProps }) {
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, FADE_TRANSITION, { opacity: isLoaded ? 1 : 0 }]}
    >
      <Image
        source={uri}
        accessibilityLabel=""
        cachePolicy="memory-disk"
        onLoad={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </Animated.View>
  );
}
