import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useUserId } from '../../auth/hooks/useSession';
import { useAutoSync } from '../../common/connectivity/useAutoSync';
import { useDependencies } from '../../common/dependencies';
import { useRecordUsage } from '../../common/hooks/useRecordUsage';
import { DraftsContext } from '../hooks/useDrafts';
import { createDraftStore } from '../services/draftStore';
import { submissionKeys } from '../services/submissionService';

/** Provides the current account's drafts, and sends the queued ones whenever it can. */
export default function DraftsProvider({ children }) {
  const dependencies = useDependencies();
  const userId = useUserId();
  const queryClient = useQueryClient();
  const recordUsage = useRecordUsage();

  const store = useMemo(() => {
    function handleSent() {
      recordUsage('placeSubmitted');
      queryClient.invalidateQueries({ queryKey: submissionKeys.all });
    }
    return createDraftStore(dependencies, userId, handleSent);
  }, [dependencies, queryClient, recordUsage, userId]);
  useAutoSync(store);

  return <DraftsContext value={store}>{children}</DraftsContext>;
}
