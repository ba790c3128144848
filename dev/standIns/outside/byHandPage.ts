import { z } from 'zod';
import { html } from '../../../functions/src/core/page';
import type { Account, Spreadsheet } from './accounts';
import { HAPPENINGS } from './happenings';
import { plainPage } from './plainPage';

export function byHandPage(account: Account, outcome?: string): string {
  const { phoneNumberId, businessAccountId, appSecret } = account.meta;
  const credentials = {
    'Phone number ID': phoneNumberId,
    'Business account ID': businessAccountId,
    'Access token': account.newToken(),
    'App secret': appSecret,
  };

  return plainPage(
    'Try the integrations',
    html`${outcome && html`<p role="status"><b>${outcome}</b></p>`}
      <p>
        Connect a service in the app, under Settings, Integrations. Then make things happen here.
        Mail, and an ad lead whose webhook is lost, wait for the next sync or for “Sync now”.
      </p>
      <form>
        <label>Account <input name="account" value="${account.name}" /></label>
        <button>Switch account</button>
      </form>
      <h2>To connect WhatsApp Business</h2>
      ${Object.entries(credentials).map(
        ([label, value]) => html`<label>${label} <input readonly value="${value}" /></label>`,
      )}
      <h2>Make something happen</h2>
      ${Object.entries(HAPPENINGS).map(
        ([name, { title, fields }]) =>
          html`<form method="post" aria-label="${title}">
            <fieldset>
              ${Object.entries(fields).map(([field, schema]) => control(field, schema))}
              <button name="happening" value="${name}">${title}</button>
            </fieldset>
          </form>`,
      )}
      <h2>WhatsApp templates sent</h2>
      <pre>${JSON.stringify(account.whatsAppSent.toReversed(), null, 2)}</pre>`,
  );
}

function control(name: string, schema: z.ZodDefault) {
  const inner = schema.unwrap();
  const input =
    inner instanceof z.ZodEnum
      ? html`<select name="${name}">
          ${inner.options.map(option => html`<option>${option}</option>`)}
        </select>`
      : html`<input name="${name}" value="${String(schema.parse(undefined))}" />`;
  return html`<label>${name} ${input}</label>`;
}

export function spreadsheetPage({ title, rows }: Spreadsheet): string {
  const cells = (row: unknown[]) => row.map(cell => html`<td>${String(cell ?? '')}</td>`);
  return plainPage(
    title,
    html`<table>
      ${rows.map(
        row =>
          html`<tr>
            ${cells(row)}
          </tr>`,
      )}
    </table>`,
  );
}
