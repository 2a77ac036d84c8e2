import ErrorState from './ErrorState';
import SkeletonRows from './SkeletonRows';

/**
 * Renders `children(query.data)` once there is data, also when a later refresh has failed.
 * Until then it renders `skeleton` or the error.
 */
export default function QueryContent({ query, errorTitle, skeleton = <SkeletonRows />, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isPending) return skeleton;
  return (
    <ErrorState
      error={query.error}
      title={errorTitle}
      onRetry={query.refetch}
      isRetrying={query.isFetching}
    />
  );
}
