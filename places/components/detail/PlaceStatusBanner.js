import { useTranslation } from 'react-i18next';
import Banner from '../../../common/components/Banner';

/** Tells a submitter, voter or moderator that others cannot see this place, and why. */
export default function PlaceStatusBanner({ place }) {
  const { t } = useTranslation();
  const isPending = place.status === 'pending';

  return (
    <Banner
      icon={isPending ? 'time' : 'eye-off'}
      tone={isPending ? 'warning' : 'danger'}
      title={t(`places.statusNotices.${place.status}`)}
      message={place.rejectReason}
    />
  );
}
