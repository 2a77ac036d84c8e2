import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';

export default function PolicyLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        icon="book"
        title={t('guidelines.title')}
        onPress={() => navigation.navigate('Guidelines')}
      />
      <ListRow
        icon="lock-closed"
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListGroup>
  );
}
