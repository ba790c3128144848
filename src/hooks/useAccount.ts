import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { readAccount, type Account } from '../../domain/account/calls';
import { callServer } from '../api/callServer';
import { useServices } from '../context/services';
import { useLoaded, type Remote } from './useRemote';

/** The user's account, read again on coming back from a screen that may have changed it. */
export function useAccount(): Remote<Account> {
  const { firebase } = useServices();
  const account = useLoaded(useCallback(() => callServer(firebase, readAccount, {}), [firebase]));
  const { reload } = account;
  const hasBeenShown = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasBeenShown.current) reload();
      hasBeenShown.current = true;
    }, [reload]),
  );
  return account;
}
