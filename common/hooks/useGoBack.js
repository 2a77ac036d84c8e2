import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the screen. A screen with no history leaves to the tabs. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
}
