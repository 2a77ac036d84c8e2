import { useTranslation } from 'react-i18next';
import GuestCard from '../../auth/components/GuestCard';
import { useUserId } from '../../auth/hooks/useSession';
import { useSignedInAction } from '../../auth/hooks/useSignedInAction';
import IconButton from '../../common/components/IconButton';
import Screen from '../../common/components/Screen';
import Feed from '../components/Feed';
import InviteCard from '../components/InviteCard';
import NotificationsButton from '../components/NotificationsButton';
import ValidatePlacesCard from '../components/ValidatePlacesCard';
import { useShareInvite } from '../hooks/useInvites';

export default function SocialScreen({ navigation }) {
  const { t } = useTranslation();
  const isGuest = useUserId() === null;
  const { mutate: shareInvite, isPending: isSharing } = useShareInvite();

  // Defined here because signing in remounts the cards.
  const handleInvite = useSignedInAction(() => {
    if (!isSharing) shareInvite();
  });

  const cards = (
    <>
      <ValidatePlacesCard />
      <InviteCard isSharing={isSharing} onInvite={handleInvite} />
    </>
  );

  if (isGuest) {
    return (
      <Screen title={t('tabs.social')} headerVariant="tab">
        <GuestCard
          title={t('social.guestTitle')}
          message={t('social.guestMessage')}
          illustration="dawn"
        />
        {cards}
      </Screen>
    );
  }

  const headerButtons = (
    <>
      <IconButton
        icon="person-add-outline"
        iconSize={24}
        label={t('people.find')}
        onPress={() => navigation.navigate('FindPeople')}
      />
      <NotificationsButton />
    </>
  );
  return (
    <Screen
      title={t('tabs.social')}
      headerVariant="tab"
      headerRight={headerButtons}
      isScrollable={false}
    >
      <Feed header={cards} />
    </Screen>
  );
}
