import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { SessionContext } from './useSession';

/**
 * Returns a handler that calls `action` with its arguments. For a guest it opens sign-in first, and
 * afterwards calls the latest `action`, which sees the signed-in user.
 */
export function useSignedInAction(action) {
  const navigation = useNavigation();
  const sessionStore = useContext(SessionContext);
  const latestActionRef = useRef(action);

  useEffect(() => {
    latestActionRef.current = action;
  });

  return (...actionArguments) => {
    if (sessionStore.getState().user) {
      action(...actionArguments);
      return;
    }
    sessionStore.setState({ pendingAction: () => latestActionRef.current(...actionArguments) });
    navigation.navigate('SignIn');
  };
}
