import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import EmptyState from '../../common/components/EmptyState';
import IconButton from '../../common/components/IconButton';
import QueryList from '../../common/components/QueryList';
import Screen from '../../common/components/Screen';
import { useOpenExplore } from '../../common/hooks/useOpenExplore';
import PlaceRow from '../components/PlaceRow';
import ShareFavouritesSheet from '../components/ShareFavouritesSheet';
import { useFavouriteSummariesQuery } from '../hooks/useFavourites';
import { useUserLocation } from '../hooks/useUserLocation';

export default function FavouritesScreen() {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const favouritesQuery = useFavouriteSummariesQuery();
  const { position } = useUserLocation();
  const [isSharing, setIsSharing] = useState(false);
  const hasFavourites = favouritesQuery.data?.length > 0;

  return (
    <Screen
      title={t('favourites.title')}
      isScrollable={false}
      headerRight={
        hasFavourites && (
          <IconButton
            icon="share-outline"
            label={t('favourites.share')}
            onPress={() => setIsSharing(true)}
          />
        )
      }
    >
      <QueryList
        query={favouritesQuery}
        errorTitle={t('favourites.loadFailed')}
        header={
          hasFavourites && <AppText variant="secondary">{t('favourites.visibility')}</AppText>
        }
        renderItem={({ item }) => <PlaceRow place={item} userPosition={position} />}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title={t('favourites.emptyTitle')}
            message={t('favourites.emptyMessage')}
            actionLabel={t('places.explore')}
            onAction={openExplore}
          />
        }
      />
      {isSharing && (
        <ShareFavouritesSheet
          summaries={favouritesQuery.data}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}
