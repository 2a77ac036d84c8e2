import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../common/components/ListRow';

export default function GuidelinesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="book"
      title={t('guidelines.title')}
      onPress={() => navigation.navigate('Guidelines')}
    />
  );
}
