import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QueryList from '../../common/components/QueryList';
import SectionHeader from '../../common/components/SectionHeader';
import Skeleton from '../../common/components/Skeleton';
import { useRefetchOnFocus } from '../../common/hooks/useRefetchOnFocus';
import PushPermissionBanner from '../../common/push/PushPermissionBanner';
import { radii, spacing } from '../../common/theme/theme';
import { useFeed } from '../hooks/useFeed';
import { useHasRecentFollow, useRefreshSocialData } from '../hooks/useFollows';
import { socialKeys } from '../services/socialKeys';
import EmptyFeed from './EmptyFeed';
import NewFavouriteItem from './NewFavouriteItem';
import NewPlaceItem from './NewPlaceItem';
import PeopleSkeleton from './PeopleSkeleton';

function renderItem({ item }) {
  return item.type === 'new_place' ? (
    <NewPlaceItem item={item} />
  ) : (
    <NewFavouriteItem item={item} />
  );
}

/** The signed-in user's feed, scrolling together with `header`. */
export default function Feed({ header }) {
  const { t } = useTranslation();
  const refreshSocialData = useRefreshSocialData();
  const feedQuery = useFeed();
  const hasRecentFollow = useHasRecentFollow();

  useRefetchOnFocus(socialKeys.all);

  return (
    <QueryList
      query={{
        ...feedQuery,
        refetch: () =>
          Promise.all([refreshSocialData(), feedQuery.refetch({ cancelRefetch: false })]),
      }}
      renderItem={renderItem}
      header={
        <>
          {header}
          {hasRecentFollow && <PushPermissionBanner message={t('feed.pushMessage')} />}
          <SectionHeader title={t('feed.title')} style={styles.title} />
        </>
      }
      skeleton={
        <View style={styles.skeleton}>
          <PeopleSkeleton rowCount={1} />
          <Skeleton height={230} radius={radii.card} />
        </View>
      }
      emptyState={<EmptyFeed />}
      errorTitle={t('feed.loadFailed')}
      testID="feed"
    />
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
  skeleton: { gap: spacing.md },
});
