import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { HOUR } from '../../../domain/time';
import { useSession } from '../../context/session';
import type { RootState } from '../../store/rootReducer';
import { listRound, messageRound, todaysRound } from '../../store/rounds';
import { selectLeadInContact } from '../contacting/useContact';

/** At launch, goes back into a round if the app was closed while the member was in its call or chat. */
export function useResumeRound() {
  const navigation = useNavigation();
  const { store } = useSession();

  useEffect(() => {
    const screen = interruptedScreen(store.getState());
    if (screen !== 'WorkThrough' && todaysRound.select(store.getState()))
      store.dispatch(todaysRound.set(null));
    if (screen) navigation.navigate(screen);
  }, [navigation, store]);
}

function interruptedScreen(state: RootState) {
  const leadId = selectLeadInContact(state);
  if (leadId === null) {
    // An older question about a chat can wait on Home.
    const openedAt = messageRound.select(state)?.opened?.at ?? 0;
    return Date.now() - openedAt < HOUR ? 'MessageRound' : null;
  }
  if (todaysRound.select(state)?.dialledId === leadId) return 'WorkThrough';
  return listRound.select(state)?.dialledId === leadId ? 'ListRound' : null;
}
