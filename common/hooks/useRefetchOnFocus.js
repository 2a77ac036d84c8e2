import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** A tab stays mounted, so this refetches the stale queries under the constant `queryKey` on return. */
export function useRefetchOnFocus(queryKey) {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, queryKey]),
  );
}
