import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useDependencies } from '../../common/dependencies';
import { SessionContext } from '../hooks/useSession';
import { watchSession } from '../services/sessionService';

function createSessionStore() {
  return createStore(() => ({ isRestored: false, user: null, pendingAction: null }));
}

/** Renders `children` once the session has been read from the device. */
export default function SessionProvider({ children }) {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const [store] = useState(createSessionStore);
  const isRestored = useStore(store, (session) => session.isRestored);
  const userId = useStore(store, (session) => session.user?.id);
  const previousUserIdRef = useRef(userId);

  useEffect(
    () => watchSession(dependencies, (user) => store.setState({ isRestored: true, user })),
    [dependencies, store],
  );

  // Any query can hold data that only the previous account was allowed to read.
  useEffect(() => {
    if (previousUserIdRef.current) queryClient.resetQueries();
    previousUserIdRef.current = userId;
  }, [queryClient, userId]);

  return <SessionContext value={store}>{isRestored && children}</SessionContext>;
}
