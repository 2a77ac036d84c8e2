import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useUserId } from '../../auth/hooks/useSession';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import { useTheme } from '../../common/theme/useTheme';
import { useInviteStatus, useShareInvite } from '../hooks/useInvites';

export default function InviteCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const { data: inviteStatus } = useInviteStatus();
  const { mutate: shareInvite, isPending } = useShareInvite();

  function handleInvite() {
    if (isGuest) navigation.navigate('SignIn');
    else if (!isPending) shareInvite();
  }

  return (
    <ListGroup>
      <ListRow
        icon="paper-plane"
        title={t('invites.cardTitle')}
        subtitle={t('invites.cardSubtitle')}
        accessory={isPending && <ActivityIndicator color={colors.textSecondary} />}
        onPress={handleInvite}
      />
      {(isGuest || inviteStatus?.canAccept) && (
        <ListRow
          icon="ticket"
          title={t('invites.haveCode')}
          onPress={() => navigation.navigate('Invite')}
        />
      )}
    </ListGroup>
  );
}
