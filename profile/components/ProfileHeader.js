import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwnProfile } from '../../auth/hooks/useOwnProfile';
import AppText from '../../common/components/AppText';
import Avatar from '../../common/components/Avatar';
import Chip from '../../common/components/Chip';
import ErrorBanner from '../../common/components/ErrorBanner';
import ProfileStats from '../../common/components/ProfileStats';
import SkeletonRows from '../../common/components/SkeletonRows';
import StaleDataNotice from '../../common/components/StaleDataNotice';
import { radii, spacing } from '../../common/theme/theme';

const AVATAR_SIZE = 68;

export default function ProfileHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileQuery = useOwnProfile();
  const { data: profile, isPending, error, refetch } = profileQuery;

  if (isPending)
    return <SkeletonRows rowCount={1} imageSize={AVATAR_SIZE} imageRadius={radii.pill} />;
  if (!profile)
    return <ErrorBanner title={t('profile.loadFailed')} error={error} onRetry={refetch} />;
  return (
    <>
      <StaleDataNotice query={profileQuery} />
      <View style={styles.header}>
        <Avatar user={profile} size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {profile.displayName}
          </AppText>
          {Boolean(profile.bio) && <AppText variant="secondary">{profile.bio}</AppText>}
        </View>
        <Chip label={t('common.edit')} onPress={() => navigation.navigate('EditProfile')} />
      </View>
      <ProfileStats
        profile={profile}
        onPlacesPress={() => navigation.navigate('UserProfile', { userId: profile.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  texts: { flex: 1 },
});
