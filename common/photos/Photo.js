import { Image } from 'expo-image';
import { createContext, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsOnline } from '../connectivity/useIsOnline';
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
function FadingImage({ uri, contentFit, onError }) {
  const isOnline = useIsOnline();
  const [status, setStatus] = useState('loading');

  function handleError() {
    setStatus('failed');
    onError?.();
  }

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, FADE_TRANSITION, { opacity: status === 'loaded' ? 1 : 0 }]}
    >
      <Image
        // The key changes on reconnect, which loads a failed image again.
        key={status === 'failed' && !isOnline}
        source={uri}
        contentFit={contentFit}
        accessibilityLabel=""
        cachePolicy="memory-disk"
        onLoad={() => setStatus('loaded')}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
