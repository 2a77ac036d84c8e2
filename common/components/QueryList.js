import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import ErrorBanner from './ErrorBanner';
import ListSeparator from './ListSeparator';
import QueryContent from './QueryContent';
import StaleDataNotice from './StaleDataNotice';

/**
 * A list of `query.data` with its loading, error, empty and offline states and pull to refresh.
 * For a `usePagedQuery` result it also loads the next page. Items need an `id`.
 */
export default function QueryList({
  query,
  header,
  emptyState,
  skeleton,
  errorTitle,
  ...listProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
  }

  return (
    <FlatList
      data={query.data}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      ItemSeparatorComponent={ListSeparator}
      ListHeaderComponent={
        <>
          {header && <View style={styles.header}>{header}</View>}
          {!query.isFetchNextPageError && <StaleDataNotice query={query} style={styles.notice} />}
        </>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton} errorTitle={errorTitle}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.textSecondary} />}
          {query.isFetchNextPageError && (
            <ErrorBanner error={query.error} onRetry={query.fetchNextPage} />
          )}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.md },
  notice: { marginBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
