import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../common/components/ConfirmSheet';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';

export default function DuplicateSheet({ duplicates, onSubmitAnyway, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function handleOpen(placeId) {
    onClose();
    navigation.push('PlaceDetail', { placeId });
  }

  return (
    <ConfirmSheet
      title={t('submissions.duplicateTitle')}
      message={t('submissions.duplicateMessage', { count: duplicates.length })}
      confirmLabel={t('submissions.submitAnyway')}
      confirmVariant="primary"
      cancelLabel={t('discard.keepEditing')}
      onConfirm={onSubmitAnyway}
      onClose={onClose}
    >
      <ListGroup>
        {duplicates.map(({ name, placeId }, index) =>
          placeId ? (
            <ListRow
              key={index}
              icon="location"
              title={name}
              subtitle={t('submissions.inGuide')}
              onPress={() => handleOpen(placeId)}
            />
          ) : (
            <ListRow
              key={index}
              icon="time"
              tone="warning"
              title={name}
              subtitle={t('places.statusNotices.pending')}
            />
          ),
        )}
      </ListGroup>
    </ConfirmSheet>
  );
}
