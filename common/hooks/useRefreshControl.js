import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** Returns the `refreshControl` element of a scroll view, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
