import { createHash } from 'node:crypto';
import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';
import { LANGUAGES, type Language } from '../../../domain/model/member';
import { PAGE_STYLE } from './pageStyle';

/** Markup that is safe to send. Only `html` makes it. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

type Content = Html | string | number | false | null | undefined | Content[];

/** A template that escapes every value but other `html`. Put attribute values in quotes. */
export function html(markup: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(String.raw({ raw: markup }, ...values.map(render)));
}

function render(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(render).join('');
  return content === false ? '' : escapeHtml(String(content ?? ''));
}

export interface Page {
  language: Language;
  /** Names the browser's tab and heads the page. */
  title: string;
  body: Html;
  status?: number;
  /** Lets other sites show the page in a frame. */
  embeddable?: boolean;
}

const STYLE = new Html(`<style>${PAGE_STYLE}</style>`);
const STYLE_HASH = createHash('sha256').update(PAGE_STYLE).digest('base64');
const POLICY = `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; form-action 'self'; base-uri 'none'`;

/** Answers with a phone-sized page. It runs no script and takes its look from `PAGE_STYLE` alone. */
export function sendPage(response: Response, page: Page): void {
  const { language, title, body, status = 200, embeddable = false } = page;
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;

  response
    .status(status)
    .set({
      'Content-Security-Policy': embeddable ? POLICY : `${POLICY}; frame-ancestors 'none'`,
      'X-Content-Type-Options': 'nosniff',
      // A page's address may hold a token, and its fields what a visitor typed.
      'Referrer-Policy': 'no-referrer',
      'Cache-Control': 'no-store',
    })
    .type('html')
    .send(document.markup);
}

/** The language that `?lang=` names, or else the one that the visitor's browser prefers. */
export function visitorLanguage(request: Pick<Request, 'query' | 'acceptsLanguages'>): Language {
  const wanted = request.query.lang ?? request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find(language => language === wanted) ?? 'en';
}
