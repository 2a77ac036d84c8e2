import { useTranslation } from 'react-i18next';
import ErrorBanner from '../../common/components/ErrorBanner';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import ModalSheet from '../../common/components/ModalSheet';
import { useExportGpx, useSharePlaceList } from '../hooks/useSharePlaces';

export default function ShareFavouritesSheet({ summaries, onClose }) {
  const { t } = useTranslation();
  const shareList = useSharePlaceList();
  const exportGpx = useExportGpx();

  return (
    <ModalSheet title={t('favourites.share')} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="paper-plane"
          title={t('favourites.shareList')}
          subtitle={t('favourites.shareListHint')}
          onPress={() => shareList.mutate(summaries, { onSuccess: onClose })}
        />
        <ListRow
          icon="map"
          title={t('favourites.exportGpx')}
          subtitle={t('favourites.exportGpxHint')}
          onPress={() => exportGpx.mutate(summaries, { onSuccess: onClose })}
        />
      </ListGroup>
      <ErrorBanner error={shareList.error ?? exportGpx.error} />
    </ModalSheet>
  );
}
