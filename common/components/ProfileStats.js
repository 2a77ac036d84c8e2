import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/theme';
import { formatNumber } from '../translations/formatters';
import AppText from './AppText';
import Card from './Card';
import Touchable from './Touchable';

/** The counts of `profile`. The follower and following counts open their lists. */
export default function ProfileStats({ profile, onPlacesPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFollowList = (kind) => navigation.push('FollowList', { userId: profile.id, kind });

  return (
    <Card isPadded={false} style={styles.card}>
      <Stat
        count={profile.publishedPlaceCount}
        label={t('stats.places', { count: profile.publishedPlaceCount })}
        onPress={onPlacesPress}
      />
      <Stat
        count={profile.followerCount}
        label={t('stats.followers', { count: profile.followerCount })}
        onPress={() => openFollowList('followers')}
      />
      <Stat
        count={profile.followingCount}
        label={t('stats.following', { count: profile.followingCount })}
        onPress={() => openFollowList('following')}
      />
    </Card>
  );
}

function Stat({ count, label, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.stat}>
      <AppText variant="section">{formatNumber(count)}</AppText>
      <AppText variant="secondary" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  stat: {
    flexGrow: 1,
    minWidth: '33%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
});
