import { useTranslation } from 'react-i18next';
import GuestCard from '../../auth/components/GuestCard';
import PolicyLinks from '../../auth/components/PolicyLinks';
import Screen from '../../common/components/Screen';
import GuideRows from './GuideRows';

export default function GuestProfile() {
  const { t } = useTranslation();

  return (
    <Screen title={t('tabs.profile')} headerVariant="tab">
      <GuestCard title={t('profile.guestTitle')} message={t('profile.guestMessage')} />
      <GuideRows />
      <PolicyLinks />
    </Screen>
  );
}
