import { useTranslation } from 'react-i18next';
import SectionHeader from '../../common/components/SectionHeader';
import PlaceRow from '../../places/components/PlaceRow';
import { useProfilePlaces } from '../hooks/useProfilePlaces';

const DISCOVERY_COUNT = 3;

export default function InviterDiscoveries({ inviter }) {
  const { t } = useTranslation();
  const { data: items = [] } = useProfilePlaces(inviter.id, 'discoveries');

  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('invites.latestDiscoveries')} />
      {items.slice(0, DISCOVERY_COUNT).map(({ place }) => (
        <PlaceRow key={place.id} place={place} />
      ))}
    </>
  );
}
