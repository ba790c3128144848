import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { beginConsent, readIntegrations } from '../../../domain/integrations/calls';
import type { OAuthService } from '../../../domain/integrations/connection';
import { callServer } from '../../api/callServer';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useLoaded } from '../../hooks/useRemote';

/** Loaded again whenever the member comes back, from the browser or from another screen. */
export function useIntegrations() {
  const navigation = useNavigation();
  const { links } = useServices();
  const backend = useBackend();
  const remote = useLoaded(useCallback(() => callServer(backend, readIntegrations, {}), [backend]));
  const { reload } = remote;

  useEffect(() => links.onReturn(reload), [links, reload]);
  useEffect(() => navigation.addListener('focus', reload), [navigation, reload]);
  return remote;
}

/** Opens a service's consent page in the system browser. */
export function useConsent(service: OAuthService) {
  const { links } = useServices();
  const backend = useBackend();
  return useAction(async () => {
    const { url } = await callServer(backend, beginConsent, { service });
    await links.open(url);
  });
}
