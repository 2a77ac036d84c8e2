import { useTranslation } from 'react-i18next';
import ListGroup from '../../../common/components/ListGroup';
import ListRow from '../../../common/components/ListRow';

export default function MissingPinCard({ isLocating, onPress }) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        icon={isLocating ? 'locate' : 'location'}
        title={isLocating ? t('placeForm.locating') : t('placeForm.setPin')}
        subtitle={t('placeForm.setPinHint')}
        onPress={onPress}
      />
    </ListGroup>
  );
}
