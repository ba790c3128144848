import { requestCode } from '../../domain/account/calls';
import { callServer } from '../api/callServer';
import { usePreferences } from '../context/PreferencesProvider';
import { useServices } from '../context/services';

/** Has a code mailed to an address, in the phone's language. */
export function useRequestCode(): (email: string) => Promise<unknown> {
  const { firebase } = useServices();
  const { language } = usePreferences();
  return email => callServer(firebase, requestCode, { email, language });
}
