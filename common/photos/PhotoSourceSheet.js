import { useTranslation } from 'react-i18next';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import ModalSheet from '../components/ModalSheet';
import { useDependencies } from '../dependencies';
import { getErrorReason } from '../firebase/errors';
import { usePickPhotos } from './usePickPhotos';

/** Offers the camera and the system picker. It stays open under them, since iOS presents on it. */
export default function PhotoSourceSheet({ title, directory, limit, onPicked, onClose, children }) {
  const { t } = useTranslation();
  const { location } = useDependencies();
  const pickPhotos = usePickPhotos({ directory, limit, onPicked });
  const pendingSource = pickPhotos.isPending ? pickPhotos.variables : null;

  return (
    <ModalSheet title={title} onClose={onClose}>
      {getErrorReason(pickPhotos.error) === 'cameraDenied' ? (
        <Banner
          icon="camera"
          tone="warning"
          title={t('errors.cameraDenied')}
          actionLabel={t('common.settings')}
          onAction={() => location.openSettings()}
        />
      ) : (
        <ErrorBanner error={pickPhotos.error} />
      )}
      <Button
        label={t('photos.take')}
        icon="camera-outline"
        variant="secondary"
        disabled={pickPhotos.isPending}
        isLoading={pendingSource === 'camera'}
        onPress={() => pickPhotos.mutate('camera')}
      />
      <Button
        label={t('photos.choose')}
        icon="images-outline"
        variant="secondary"
        disabled={pickPhotos.isPending}
        isLoading={pendingSource === 'library'}
        onPress={() => pickPhotos.mutate('library')}
      />
      {children}
    </ModalSheet>
  );
}
