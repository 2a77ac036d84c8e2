import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import { spacing } from '../../common/theme/theme';
import { joinDetails } from '../../common/translations/formatters';
import { useBlockCheck } from '../hooks/useBlocks';
import FollowButton from './FollowButton';
import UnblockButton from './UnblockButton';
import UserLink from './UserLink';

export const PERSON_AVATAR_SIZE = 46;

export default function PersonRow({ user }) {
  const { t } = useTranslation();
  const isBlocked = useBlockCheck();

  return (
    <View style={styles.row}>
      <UserLink user={user} avatarSize={PERSON_AVATAR_SIZE}>
        <AppText variant="row">{user.displayName}</AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {joinDetails([t('people.placeCount', { count: user.publishedPlaceCount }), user.bio])}
        </AppText>
      </UserLink>
      {isBlocked(user.id) ? <UnblockButton user={user} /> : <FollowButton user={user} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 2 },
});
