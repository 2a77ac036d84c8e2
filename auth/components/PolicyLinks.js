import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import GuidelinesRow from './GuidelinesRow';

export default function PolicyLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      <GuidelinesRow />
      <ListRow
        icon="lock-closed"
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListGroup>
  );
}
