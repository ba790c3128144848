import type { Language } from '../../../domain/model/member';
import { SEQUENCE_WORDING } from '../../../domain/sequences/wording';
import type { Route } from '../core/feature';
import { html, sendPage, visitorLanguage, type Page } from '../core/page';
import { readOne } from '../core/records';
import { workspaceData } from '../core/workspaceData';
import { recordOptOut } from './optOuts';
import { readUnsubscribePath } from './unsubscribeLink';

/** RFC 8058: a POST acts on the link alone. A GET only asks, since mail scanners open links. */
export const serveUnsubscribe: Route = async (services, request, response) => {
  const language = visitorLanguage(request);
  const link = readUnsubscribePath(services, request.path);
  if (!link) return sendPage(response, badLinkPage(language));
  const data = workspaceData(services.db, link.workspaceId);
  const workspace = await readOne(data.workspace);
  if (!workspace) return sendPage(response, badLinkPage(language));
  if (request.method !== 'POST') return sendPage(response, askingPage(language, workspace.name));

  await recordOptOut(services, data, { email: link.email, phone: null });
  return sendPage(response, donePage(language, workspace.name));
};

function askingPage(language: Language, company: string): Page {
  const { title, text, button } = SEQUENCE_WORDING[language].ask;
  const body = html`<p>${text(company)}</p>
    <form method="post"><button>${button}</button></form>`;
  return { language, title, body };
}

function donePage(language: Language, company: string): Page {
  const { title, text } = SEQUENCE_WORDING[language].done;
  return { language, title, body: html`<p>${text(company)}</p>` };
}

function badLinkPage(language: Language): Page {
  const { title, text } = SEQUENCE_WORDING[language].badLink;
  return { language, title, body: html`<p>${text}</p>`, status: 404 };
}
