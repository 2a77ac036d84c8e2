import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import IconTile from '../../common/components/IconTile';
import Tag from '../../common/components/Tag';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { spacing } from '../../common/theme/theme';
import { formatTimeAgo } from '../../common/translations/formatters';
import PlaceCover from '../../places/components/PlaceCover';
import { usePlaceSummary } from '../../places/hooks/usePlaceIndex';
import { useOpenNotification } from '../hooks/useNotifications';

const TILES_BY_KIND = {
  followeePublished: { icon: 'compass' },
  placePublished: { icon: 'checkmark-circle' },
  placeRejected: { icon: 'close-circle', tone: 'danger' },
  placeUnpublished: { icon: 'eye-off', tone: 'warning' },
  bookingRequested: { icon: 'time', tone: 'warning' },
  bookingConfirmed: { icon: 'calendar' },
  bookingDeclined: { icon: 'calendar', tone: 'danger' },
  bookingCancelled: { icon: 'calendar', tone: 'neutral' },
  paymentRefunded: { icon: 'card' },
};

export default function NotificationRow({ notification, isUnread }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openNotification = useOpenNotification();
  const { kind, placeId, placeName, actorName, createdAt } = notification;
  const place = usePlaceSummary(placeId);

  return (
    <Card
      onPress={() => openNotification(notification)}
      style={[styles.row, isUnread && styles.unread]}
    >
      <IconTile icon="notifications" {...TILES_BY_KIND[kind]} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {t([`notifications.kinds.${kind}`, 'notifications.kinds.other'], { name: actorName })}
        </AppText>
        <AppText variant="secondary" color="text">
          {placeName}
        </AppText>
        <View style={styles.footer}>
          <AppText variant="secondary">{formatTimeAgo(createdAt)}</AppText>
          {isUnread && <Tag label={t('notifications.unread')} />}
        </View>
      </View>
      {place && <PlaceCover place={place} size={56} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  unread: { borderColor: colors.borderStrong },
  texts: { flex: 1, gap: 2 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
