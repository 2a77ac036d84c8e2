import { useNavigation } from '@react-navigation/native';

/** Returns `openExplore(params)`, which closes the screens above the tabs and shows Explore. */
export function useOpenExplore() {
  const navigation = useNavigation();
  return (params) => navigation.popTo('Tabs', { screen: 'Explore', params });
}
