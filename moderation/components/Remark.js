import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../auth/hooks/useUser';
import AppText from '../../common/components/AppText';
import Touchable from '../../common/components/Touchable';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, spacing } from '../../common/theme/theme';
import { formatTimeAgo, joinDetails } from '../../common/translations/formatters';

/** A vote's reason, a report or a decision, with its author. `userId` is null for a former member. */
export default function Remark({ title, text, userId, time }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: author } = useUser(userId);
  const authorName = userId ? author?.displayName : t('places.formerMember');

  const content = (
    <>
      {Boolean(title) && <AppText variant="bodyStrong">{title}</AppText>}
      {Boolean(text) && (
        <AppText variant="secondary" color="text">
          {text}
        </AppText>
      )}
      <AppText variant="secondary">{joinDetails([authorName, formatTimeAgo(time)])}</AppText>
    </>
  );
  if (!userId) return <View style={styles.remark}>{content}</View>;

  return (
    <Touchable onPress={() => navigation.push('UserProfile', { userId })} style={styles.remark}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  remark: {
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
