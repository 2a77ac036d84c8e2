import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Makes the status bar light while the screen is focused, for screens that start with an image. */
export default function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
