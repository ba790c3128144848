import { NO_CONTACT } from '../../../domain/leadFields/addresses';
import { SEQUENCE_WORDING } from '../../../domain/sequences/wording';
import type { Route } from '../core/feature';
import { html, sendPage, visitorLanguage } from '../core/page';
import { readOne } from '../core/records';
import { workspaceData, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { resubscribe } from './optIns';
import { recordOptOut } from './optOuts';
import { readLinkPath, type LinkKind } from './unsubscribeLink';

/** Says false if the link no longer works. */
type Act = (
  services: Services,
  data: WorkspaceData,
  email: string,
  linkMadeAt: number,
) => Promise<boolean>;

export const serveUnsubscribe = linkRoute('unsubscribe', async (services, data, email) => {
  await recordOptOut(services, data, { ...NO_CONTACT, email });
  return true;
});

export const serveResubscribe = linkRoute('resubscribe', resubscribe);

/** RFC 8058: a POST acts on the link alone. A GET only asks, since mail scanners open links. */
function linkRoute(kind: LinkKind, act: Act): Route {
  return async (services, request, response) => {
    const language = visitorLanguage(request);
    const { ask, done, badLink } = SEQUENCE_WORDING[language][kind];
    function show(status: number, title: string, text: string, button?: string) {
      const body = html`<p>${text}</p>
        ${button && html`<form method="post"><button>${button}</button></form>`}`;
      sendPage(response, { language, title, body, status });
    }

    const link = readLinkPath(services, kind, request.path);
    const data = link && workspaceData(services.db, link.workspaceId);
    const workspace = data && (await readOne(data.workspace));
    if (!link || !data || !workspace) return show(404, badLink.title, badLink.text);
    if (request.method !== 'POST')
      return show(200, ask.title, ask.text(workspace.name), ask.button);

    const hasWorked = await act(services, data, link.email, link.madeAt);
    if (!hasWorked) return show(404, badLink.title, badLink.text);
    return show(200, done.title, done.text(workspace.name));
  };
}
