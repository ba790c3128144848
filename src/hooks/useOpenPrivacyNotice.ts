import { usePreferences } from '../context/PreferencesProvider';
import { useServices } from '../context/services';
import { useToastedAction } from './useAction';

export function useOpenPrivacyNotice(): () => void {
  const { links, firebase } = useServices();
  const { language } = usePreferences();
  return useToastedAction(() =>
    links.open(`${firebase.functionsUrl}/legal/privacy?lang=${language}`),
  ).run;
}
