import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../auth/hooks/useSession';
import AppText from '../../common/components/AppText';
import Avatar from '../../common/components/Avatar';
import Button from '../../common/components/Button';
import ErrorBanner from '../../common/components/ErrorBanner';
import Screen from '../../common/components/Screen';
import Touchable from '../../common/components/Touchable';
import PushPermissionBanner from '../../common/push/PushPermissionBanner';
import { includesFollowee, useFollows } from '../hooks/useFollows';
import {
  ACCEPT_INVITE_KEY,
  useAcceptInvite,
  useCanAcceptInvite,
  useShareInvite,
} from '../hooks/useInvites';
import InviteHero from './InviteHero';
import InviterDiscoveries from './InviterDiscoveries';
import FollowButton from './FollowButton';

/** Returns `guest`, `own`, `acceptable`, `following` or `notFollowing`. */
function useInviteState(inviter) {
  const userId = useUserId();
  const { data: follows } = useFollows();
  const canAccept = useCanAcceptInvite();

  if (userId === null) return 'guest';
  if (userId === inviter.id) return 'own';
  if (includesFollowee(follows, inviter.id)) return 'following';
  return canAccept === false ? 'notFollowing' : 'acceptable';
}

export default function InviteDetails({ code, inviter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inviteState = useInviteState(inviter);
  const acceptance = useAcceptInvite();
  // After sign-up the invite is accepted in the background, by another instance of the mutation.
  const isAccepting = useIsMutating({ mutationKey: ACCEPT_INVITE_KEY }) > 0;
  const { mutate: shareInvite } = useShareInvite();
  const name = inviter.displayName;

  const openFeed = () => navigation.popTo('Tabs', { screen: 'Social' });
  const pressHandlers = {
    guest: () => navigation.navigate('SignUp'),
    own: () => shareInvite(),
    acceptable: () => acceptance.mutate(code),
    following: openFeed,
    notFollowing: openFeed,
  };

  const avatar = (
    <Touchable
      aria-label={name}
      onPress={() => navigation.push('UserProfile', { userId: inviter.id })}
    >
      <Avatar user={inviter} size={88} />
    </Touchable>
  );
  const footer = (
    <Button
      label={t(`invites.${inviteState}.action`)}
      isLoading={isAccepting}
      onPress={pressHandlers[inviteState]}
    />
  );

  return (
    <Screen title={t('invites.title')} footer={footer}>
      <ErrorBanner error={acceptance.error} />
      <InviteHero avatar={avatar} title={t(`invites.${inviteState}.title`, { name })}>
        <AppText color="textSecondary" align="center">
          {t(`invites.${inviteState}.message`, { name, code })}
        </AppText>
        {['following', 'notFollowing'].includes(inviteState) && <FollowButton user={inviter} />}
      </InviteHero>
      {inviteState === 'following' && <PushPermissionBanner message={t('feed.pushMessage')} />}
      <InviterDiscoveries inviter={inviter} />
    </Screen>
  );
}
