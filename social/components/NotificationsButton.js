import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../common/components/AppText';
import IconButton from '../../common/components/IconButton';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, spacing } from '../../common/theme/theme';
import { useUnreadBadge } from '../hooks/useNotifications';

export default function NotificationsButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const badge = useUnreadBadge();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        iconSize={24}
        label={badge ? t('notifications.unreadLabel', { badge }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {badge && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="tag" color="onAccent" align="center" allowFontScaling={false}>
            {badge}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 1,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
