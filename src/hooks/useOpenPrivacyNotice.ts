import { useServices } from '../context/services';
import { useToastedAction } from './useAction';

export function useOpenPrivacyNotice(): () => void {
  const { links, firebase } = useServices();
  return useToastedAction(() => links.open(`${firebase.functionsUrl}/legal/privacy`)).run;
}
