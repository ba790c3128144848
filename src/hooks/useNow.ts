import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { MINUTE } from '../../domain/time';
import { useServices } from '../context/services';

/** The time, renewed on each minute while the screen is in sight. Due times are whole minutes. */
export function useNow(): number {
  const { links } = useServices();
  const [now, setNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function tick() {
        clearTimeout(timer);
        setNow(Date.now());
        timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
      }
      tick();
      const stopWatching = links.onReturn(tick);
      return () => {
        clearTimeout(timer);
        stopWatching();
      };
    }, [links]),
  );
  return now;
}
