import { useState } from 'react';
import { View } from 'react-native';
import Photo from '../../common/photos/Photo';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii } from '../../common/theme/theme';
import CategoryIllustration from './CategoryIllustration';

/**
 * A photo of `place`, a document or a summary: its cover unless `photoUrl` is given. The category's
 * illustration stands in when there is none or it cannot be loaded. `size` makes it a rounded square.
 */
export default function PlaceCover({
  place,
  photoUrl = place.coverPhotoUrl ?? place.photoUrls?.[0],
  size,
  isFullSize,
  style,
}) {
  const styles = useStyles();
  const [failedPhotoUrl, setFailedPhotoUrl] = useState(null);
  const sizeStyle = size && {
    width: size,
    height: size,
    borderRadius: size > 60 ? radii.photo : radii.input,
  };

  return (
    <View style={[styles.cover, sizeStyle, style]}>
      {(!photoUrl || photoUrl === failedPhotoUrl) && (
        <CategoryIllustration category={place.category} seed={place.id} />
      )}
      {Boolean(photoUrl) && (
        <Photo
          photoUrl={photoUrl}
          isFullSize={isFullSize}
          onError={() => setFailedPhotoUrl(photoUrl)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { overflow: 'hidden', backgroundColor: colors.skeleton },
}));
