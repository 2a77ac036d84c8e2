import { useTranslation } from 'react-i18next';
import IconButton from '../../common/components/IconButton';
import { useIsFavourite } from '../hooks/useFavourites';
import { useSetFavourite } from '../hooks/useSetFavourite';

export default function FavouriteButton({ place, variant = 'plain', style }) {
  const { t } = useTranslation();
  const isFavourite = useIsFavourite(place.id);
  const setFavourite = useSetFavourite();
  const inactiveColor = variant === 'overlay' ? 'onPhoto' : 'textSecondary';

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'favourite' : inactiveColor}
      label={
        isFavourite
          ? t('favourites.remove', { name: place.name })
          : t('favourites.add', { name: place.name })
      }
      variant={variant}
      onPress={() => setFavourite(place.id, !isFavourite)}
      style={style}
    />
  );
}
