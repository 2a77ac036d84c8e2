import { useMutation, useQuery } from '@tanstack/react-query';
import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { playSuccessHaptic } from '../../common/services/haptics';
import { getOpenReport, sendReport } from '../services/reportService';

/** Returns the query of the user's open report on `placeId`, and the mutation that sends one. */
export function useReport(placeId) {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();

  const openReportQuery = useQuery({
    queryKey: ['openReport', userId, placeId],
    queryFn: () => getOpenReport(firebaseClient, userId, placeId),
    gcTime: 0,
  });
  const sendMutation = useMutation({
    mutationFn: (fields) => sendReport(firebaseClient, { ...fields, reporterId: userId, placeId }),
    onSuccess: playSuccessHaptic,
  });
  return { openReportQuery, sendMutation };
}
