import { useNavigation } from '@react-navigation/native';
import { useSignedInAction } from '../../auth/hooks/useSignedInAction';

export function useOpenAddPlace() {
  const navigation = useNavigation();
  return useSignedInAction(() => navigation.navigate('AddPlace'));
}
