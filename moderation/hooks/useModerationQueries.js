import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../common/dependencies';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { moderationKeys } from '../services/moderationKeys';
import {
  getAuditEntries,
  getOpenReports,
  getRejectingVotes,
  getReview,
} from '../services/placeRecordService';
import { getQueueCounts } from '../services/queueService';

/** A paged list, where `getPage(firebaseClient, cursor)` is a function of queueService. */
export function useModerationList(listName, getPage) {
  const { firebaseClient } = useDependencies();
  return usePagedQuery({
    queryKey: moderationKeys.list(listName),
    getPage: (cursor) => getPage(firebaseClient, cursor),
  });
}

/** Like useModerationList, for a list whose size shows on its tab. `refetch` updates both. */
export function useModerationQueue(listName, getPage) {
  const queryClient = useQueryClient();
  const query = useModerationList(listName, getPage);
  return {
    ...query,
    refetch: () => queryClient.invalidateQueries({ queryKey: moderationKeys.all }),
  };
}

export function useQueueCounts() {
  const { firebaseClient } = useDependencies();
  return useQuery({
    queryKey: moderationKeys.counts,
    queryFn: () => getQueueCounts(firebaseClient),
  });
}

const PLACE_RECORD_READERS = {
  review: getReview,
  rejectingVotes: getRejectingVotes,
  openReports: getOpenReports,
  auditEntries: getAuditEntries,
};

/** What only moderators can read about a place. `partName` is a key of PLACE_RECORD_READERS. */
export function usePlaceRecord(placeId, partName) {
  const { firebaseClient } = useDependencies();
  return useQuery({
    queryKey: moderationKeys.placePart(placeId, partName),
    queryFn: () => PLACE_RECORD_READERS[partName](firebaseClient, placeId),
  });
}
