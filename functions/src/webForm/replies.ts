import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { Language } from '../../../domain/model/member';
import { SECOND } from '../../../domain/time';
import { html, sendPage, visitorLanguage, type Page } from '../core/page';
import { FLOOD_WINDOW } from '../intake/floodLimit';
import { formPage, problemText, type Attempt } from './formPage';
import type { LiveForm } from './forms';
import { FORM_WORDS, type FormFault } from './words';

const STATUSES: Record<FormFault, number> = {
  badFields: 400,
  unknownForm: 404,
  wrongMethod: 405,
  tooLarge: 413,
  wrongType: 415,
  flood: 429,
  unavailable: 503,
};

/** Each answer is a page, or JSON for a caller that posts JSON or asks for it. */
export function repliesTo(request: Request, response: Response) {
  const wantsJson = request.is('json') || request.accepts('html', 'json') === 'json';

  function send(status: number, page: Page, json: object): void {
    if (wantsJson) response.status(status).json(json);
    else sendPage(response, { ...page, status });
  }

  return {
    showForm: (live: LiveForm) => sendPage(response, formPage(live)),

    /** The same for a new lead and a known one, so that nobody can learn who is a customer. */
    thank({ workspace, form: { language } }: LiveForm) {
      const words = FORM_WORDS[language];
      send(200, notePage(language, words.thanks, words.received(workspace.name)), { ok: true });
    },

    /** Gives the visitor's input back with the reason. */
    askAgain(live: LiveForm, attempt: Attempt) {
      const { language } = live.form;
      const { fault, texts, problems } = attempt;
      const fields = Object.fromEntries(
        problems.map(problem => [problem.field, problemText(problem, language)]),
      );
      const json = { ...failure(fault, language), fields, input: texts };
      if (fault === 'flood') response.set('Retry-After', String(FLOOD_WINDOW / SECOND));
      send(STATUSES[fault], formPage(live, attempt), json);
    },

    refuse(fault: FormFault) {
      const language = visitorLanguage(request);
      const json = failure(fault, language);
      send(STATUSES[fault], notePage(language, FORM_WORDS[language].sorry, json.message), json);
    },
  };
}

function failure(fault: FormFault, language: Language) {
  return { ok: false, error: fault, message: FORM_WORDS[language].faults[fault] };
}

function notePage(language: Language, title: string, text: string): Page {
  return { language, title, body: html`<p>${text}</p>`, embeddable: true };
}
