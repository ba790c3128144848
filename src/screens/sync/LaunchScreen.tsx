import { Mark } from '../../components/Mark';
import { PlainPage } from '../../components/PlainPage';

/** Carries on the system's launch screen while the phone's copy is read. */
export function LaunchScreen() {
  return (
    <PlainPage>
      <Mark size={96} color="accent" />
    </PlainPage>
  );
}
