import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useUserId } from '../../auth/hooks/useSession';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import { useTheme } from '../../common/theme/useTheme';
import { useCanAcceptInvite } from '../hooks/useInvites';

export default function InviteCard({ isSharing, onInvite }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const canAccept = useCanAcceptInvite();

  return (
    <ListGroup>
      <ListRow
        icon="paper-plane"
        title={t('invites.cardTitle')}
        subtitle={t('invites.cardSubtitle')}
        accessory={isSharing && <ActivityIndicator color={colors.textSecondary} />}
        onPress={onInvite}
      />
      {(isGuest || canAccept) && (
        <ListRow
          icon="ticket"
          title={t('invites.haveCode')}
          onPress={() => navigation.navigate('Invite')}
        />
      )}
    </ListGroup>
  );
}
