import { useNavigation } from '@react-navigation/native';
import ListRow from '../../common/components/ListRow';

/** A ListRow that opens the route `routeName`. */
export default function RouteRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.navigate(routeName)} />;
}
