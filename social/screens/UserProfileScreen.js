import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserId } from '../../auth/hooks/useSession';
import { useUser } from '../../auth/hooks/useUser';
import EmptyState from '../../common/components/EmptyState';
import QueryContent from '../../common/components/QueryContent';
import Screen from '../../common/components/Screen';
import Skeleton from '../../common/components/Skeleton';
import SkeletonRows from '../../common/components/SkeletonRows';
import { useGoBack } from '../../common/hooks/useGoBack';
import { radii, sizes, spacing } from '../../common/theme/theme';
import BlockButton from '../components/BlockButton';
import ProfilePlaces from '../components/ProfilePlaces';
import UnblockButton from '../components/UnblockButton';
import { useBlockCheck } from '../hooks/useBlocks';

export default function UserProfileScreen({ route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const ownUserId = useUserId();
  const goBack = useGoBack();
  const userQuery = useUser(userId);
  const isBlocked = useBlockCheck();
  const canBlock = ownUserId !== null && ownUserId !== userId && !isBlocked(userId);

  function renderUser(user) {
    if (user === null) {
      return (
        <EmptyState
          icon="person-outline"
          title={t('people.deletedTitle')}
          message={t('people.deletedMessage')}
          actionLabel={t('people.goBack')}
          onAction={goBack}
        />
      );
    }
    if (!isBlocked(userId)) return <ProfilePlaces user={user} onRefresh={userQuery.refetch} />;
    return (
      <EmptyState
        icon="ban-outline"
        tone="neutral"
        title={t('blocks.blockedTitle', { name: user.displayName })}
        message={t('blocks.blockedMessage')}
      >
        <View style={styles.action}>
          <UnblockButton user={user} />
        </View>
      </EmptyState>
    );
  }

  const skeleton = (
    <View style={styles.skeleton}>
      <SkeletonRows rowCount={1} imageSize={72} imageRadius={radii.pill} />
      <Skeleton height={72} radius={radii.card} />
      <Skeleton height={sizes.button} radius={radii.button} />
    </View>
  );

  return (
    <Screen
      title={t('people.profileTitle')}
      headerRight={canBlock && userQuery.data && <BlockButton user={userQuery.data} />}
      isScrollable={false}
    >
      <QueryContent query={userQuery} skeleton={skeleton} errorTitle={t('people.loadFailed')}>
        {renderUser}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  action: { marginTop: spacing.sm },
});
