import { useIsOnline } from '../connectivity/useIsOnline';
import { isConnectionError } from '../firebase/errors';
import ErrorBanner from './ErrorBanner';
import OfflineChip from './OfflineChip';

/** Tells the user that `query.data` is an earlier copy, and why. */
export default function StaleDataNotice({ query, style }) {
  const isOnline = useIsOnline();

  if (query.data === undefined) return null;
  if (!isOnline || isConnectionError(query.error)) return <OfflineChip style={style} />;
  return <ErrorBanner error={query.error} onRetry={query.refetch} style={style} />;
}
