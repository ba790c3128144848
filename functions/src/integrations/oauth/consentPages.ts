import { SERVICE_NAMES, type OAuthService } from '../../../../domain/integrations/connection';
import type { Language, Member } from '../../../../domain/model/member';
import type { Workspace } from '../../../../domain/model/workspace';
import { html, type Page } from '../../core/page';
import type { Account } from '../connections';
import { CONSENT_WORDS, type Ending } from './words';

const APP_LINK = 'dealdori://integrations';

const STATUSES: Partial<Record<Ending, number>> = { expired: 404, failed: 502 };

export function askingPage(
  service: OAuthService,
  accounts: Account[],
  { displayName, email, language }: Member,
  workspace: Workspace,
): Page {
  const words = CONSENT_WORDS[language];
  // In both languages, since the member chooses the page's and may not be its reader.
  const warnings = Object.values(CONSENT_WORDS).map(
    ({ warning }) => html`<p class="error">${warning}</p>`,
  );
  const body = html`<p>${words.effects[service]}</p>
    <p class="notice">
      ${words.workspace}: <b>${workspace.name}</b><br />
      ${words.member}: <b>${displayName}</b> (${email})
    </p>
    ${warnings}
    <form method="post">
      ${accounts.map(
        ({ id, name }) =>
          html`<button name="accountId" value="${id}">${words.connect(name)}</button>`,
      )}
      <input type="submit" value="${words.cancel}" class="notice" />
    </form>`;
  return { language, title: words.title(SERVICE_NAMES[service]), body };
}

export function endingPage(language: Language, ending: Ending): Page {
  const { endings, backToApp } = CONSENT_WORDS[language];
  const { title, text } = endings[ending];
  const body = html`<p>${text}</p>
    <nav><a href="${APP_LINK}">${backToApp}</a></nav>`;
  return { language, title, body, status: STATUSES[ending] };
}
