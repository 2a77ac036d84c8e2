import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useDependencies } from '../common/dependencies';
import { useTheme } from '../common/theme/useTheme';
import BackgroundWork from './BackgroundWork';
import { createLinking } from './linking';
import RootStack from './RootStack';

function toNavigationTheme({ colorScheme, colors }) {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.tabBar,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export default function AppNavigation({ onReady }) {
  const { config } = useDependencies();
  const theme = useTheme();
  const linking = useMemo(() => createLinking(config), [config]);
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);

  function handleReady() {
    setIsReady(true);
    onReady();
  }

  return (
    <NavigationContainer linking={linking} theme={navigationTheme} onReady={handleReady}>
      <RootStack />
      {isReady && <BackgroundWork />}
    </NavigationContainer>
  );
}
