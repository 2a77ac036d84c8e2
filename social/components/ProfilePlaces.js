import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignedInAction } from '../../auth/hooks/useSignedInAction';
import Chip from '../../common/components/Chip';
import EmptyState from '../../common/components/EmptyState';
import ProfileStats from '../../common/components/ProfileStats';
import QueryList from '../../common/components/QueryList';
import { spacing } from '../../common/theme/theme';
import PlaceRow from '../../places/components/PlaceRow';
import { useUserLocation } from '../../places/hooks/useUserLocation';
import { useProfilePlaces } from '../hooks/useProfilePlaces';
import FollowButton from './FollowButton';
import ProfileSummary from './ProfileSummary';

const ICONS_BY_KIND = { discoveries: 'compass', favourites: 'heart' };

/** The profile of `user` above their discoveries or favourites. */
export default function ProfilePlaces({ user, onRefresh }) {
  const { t } = useTranslation();
  const { position } = useUserLocation();
  const [selectedKind, setSelectedKind] = useState('discoveries');
  const placesQuery = useProfilePlaces(user.id, selectedKind);
  const pressHandlers = {
    discoveries: () => setSelectedKind('discoveries'),
    favourites: useSignedInAction(() => setSelectedKind('favourites')),
  };

  const header = (
    <>
      <ProfileSummary user={user} />
      <ProfileStats profile={user} onPlacesPress={pressHandlers.discoveries} />
      <FollowButton user={user} />
      <View role="tablist" style={styles.tabs}>
        {Object.entries(ICONS_BY_KIND).map(([kind, icon]) => (
          <Chip
            key={kind}
            role="tab"
            icon={icon}
            label={t(`people.${kind}.title`)}
            isSelected={kind === selectedKind}
            onPress={pressHandlers[kind]}
          />
        ))}
      </View>
    </>
  );

  return (
    <QueryList
      query={{ ...placesQuery, refetch: () => Promise.all([placesQuery.refetch(), onRefresh()]) }}
      header={header}
      renderItem={({ item }) => <PlaceRow place={item.place} userPosition={position} />}
      emptyState={
        <EmptyState
          isCompact
          icon={`${ICONS_BY_KIND[selectedKind]}-outline`}
          title={t(`people.${selectedKind}.emptyTitle`)}
          message={t(`people.${selectedKind}.emptyMessage`, { name: user.displayName })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
