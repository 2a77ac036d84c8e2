import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Avatar from '../../common/components/Avatar';
import { spacing } from '../../common/theme/theme';
import { formatMonth } from '../../common/translations/formatters';

export default function ProfileSummary({ user }) {
  const { t } = useTranslation();

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar user={user} size={72} />
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {user.displayName}
          </AppText>
          <AppText variant="secondary">
            {t('people.memberSince', { month: formatMonth(user.createdAt) })}
          </AppText>
        </View>
      </View>
      {Boolean(user.bio) && <AppText>{user.bio}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
