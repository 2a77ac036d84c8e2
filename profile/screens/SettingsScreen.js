import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PolicyLinks from '../../auth/components/PolicyLinks';
import { useSession } from '../../auth/hooks/useSession';
import { signOutUser } from '../../auth/services/authService';
import ConfirmSheet from '../../common/components/ConfirmSheet';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import Screen from '../../common/components/Screen';
import { useDependencies } from '../../common/dependencies';
import { useFavourites } from '../../places/hooks/useFavourites';
import { useDrafts } from '../../submissions/hooks/useDrafts';
import RouteRow from '../components/RouteRow';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { firebaseClient } = useDependencies();
  const email = useSession((session) => session.user?.email);
  const hasDrafts = useDrafts(({ drafts }) => drafts.length > 0);
  const hasQueuedFavourites = useFavourites(({ queuedChanges }) => queuedChanges.length > 0);
  const signOut = useMutation({ mutationFn: () => signOutUser(firebaseClient) });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen title={t('profile.settings')}>
      <ListGroup>
        <ListRow icon="mail" title={t('auth.email')} subtitle={email} />
        <RouteRow routeName="BlockedPeople" icon="hand-left" title={t('blocks.title')} />
      </ListGroup>
      <PolicyLinks />
      <ListGroup>
        <ListRow
          icon="log-out"
          tone="neutral"
          title={t('profile.signOut')}
          onPress={() => setIsConfirming(true)}
        />
        <RouteRow
          routeName="DeleteAccount"
          icon="trash"
          tone="danger"
          title={t('deleteAccount.title')}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('profile.signOutTitle')}
          message={
            hasDrafts || hasQueuedFavourites
              ? t('profile.signOutUnsentMessage')
              : t('profile.signOutMessage')
          }
          confirmLabel={t('profile.signOutConfirm')}
          isLoading={signOut.isPending}
          error={signOut.error}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
