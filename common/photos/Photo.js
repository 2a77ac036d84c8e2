import { Image } from 'expo-image';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../dependencies';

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
    <Image
      key={uri}
      source={{ uri }}
      accessibilityLabel=""
      contentFit={contentFit}
      cachePolicy="memory-disk"
      transition={180}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  ));
}
