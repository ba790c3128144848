import { randomUUID } from 'node:crypto';
import { LEAD_LIMITS } from '../../../domain/leadFields/schema';
import type { Language } from '../../../domain/model/member';
import { namedFields, VISITOR_LABELS, type FormField } from '../../../domain/webForm/webForm';
import { html, type Html, type Page } from '../core/page';
import type { PostedTexts, PostProblem } from '../intake/postedEnquiry';
import type { LiveForm } from './forms';
import { FORM_WORDS, type FormFault } from './words';

/** A field that people never see, so only a robot fills it in. No browser autofills this name. */
export const HONEYPOT = 'leave_blank';

/** Even in Hindi, this leaves a post under its limit. */
const MAX_MESSAGE_LENGTH = 5000;

/** A post that was not taken. */
export interface Attempt {
  fault: FormFault;
  texts: PostedTexts;
  problems: PostProblem[];
}

/** The keypad, autofill and length of each standard field, and of each type of custom field. */
const INPUTS: Partial<Record<string, Html>> = {
  name: html`autocomplete="name" autocapitalize="words" maxlength="${LEAD_LIMITS.name}"`,
  phone: html`type="tel" autocomplete="tel"`,
  secondPhone: html`type="tel" autocomplete="off"`,
  company: html`autocomplete="organization" maxlength="${LEAD_LIMITS.name}"`,
  address: html`autocomplete="street-address" maxlength="${LEAD_LIMITS.address}"`,
  email: html`type="email" autocomplete="email" maxlength="${LEAD_LIMITS.email}"`,
  city: html`autocomplete="address-level2" maxlength="${LEAD_LIMITS.place}"`,
  area: html`autocomplete="address-level3" maxlength="${LEAD_LIMITS.place}"`,
  text: html`maxlength="${LEAD_LIMITS.customValue}"`,
  number: html`inputmode="decimal"`,
  date: html`type="date"`,
};

export function formPage({ workspace, form }: LiveForm, attempt?: Attempt): Page {
  const { language } = form;
  const { texts = {}, problems = [] } = attempt ?? {};
  const words = FORM_WORDS[language];

  // A website's own form may have posted more than this one asks for, and that is kept too.
  const fields = namedFields([...form.fields, ...Object.keys(texts)], workspace, language);
  if (texts.source) fields.push({ name: 'source', label: VISITOR_LABELS[language].source });
  const unasked = Object.entries(texts).filter(
    ([name]) => !fields.some(each => each.name === name),
  );
  const contacts = fields.map(({ name }) => name).filter(name => ['phone', 'email'].includes(name));
  const required = contacts.length === 1 ? ['name', ...contacts] : ['name'];

  function question(field: FormField) {
    const { name, label } = field;
    const problem = problems.find(each => each.field === name);
    const isOptional = name !== 'name' && !contacts.includes(name);
    const attributes = html`id="${name}" name="${name}" ${required.includes(name) && 'required'}
    ${problem && html`aria-invalid="true" aria-describedby="${name}-error"`}`;
    return html`
      <label for="${name}">
        ${label} ${isOptional && html`<span class="muted">${words.optional}</span>`}
      </label>
      ${control(field, attributes, texts[name])}
      ${problem && html`<p id="${name}-error" class="error">${problemText(problem, language)}</p>`}
    `;
  }

  const body = html`
    <p class="muted">${words.invitation}</p>
    ${attempt && html`<p class="notice error" role="alert">${words.faults[attempt.fault]}</p>`}
    <form method="post">
      ${fields.map(question)}
      <div class="unseen" aria-hidden="true">
        <input name="${HONEYPOT}" tabindex="-1" autocomplete="off" />
      </div>
      ${unasked.map(([name, text]) => html`<input type="hidden" name="${name}" value="${text}" />`)}
      <input type="hidden" name="visit" value="${randomUUID()}" />
      <input type="hidden" name="consent" value="yes" />
      <p class="notice">
        ${words.consent(workspace.name)}
        <a href="../legal/privacy?lang=${language}" target="_blank">${words.privacy}</a>
      </p>
      <button>${words.send}</button>
    </form>
  `;
  return { language, title: workspace.name, body, embeddable: true };
}

function control({ name, custom }: FormField, attributes: Html, text = ''): Html {
  if (name === 'message')
    return html`<textarea ${attributes} rows="3" maxlength="${MAX_MESSAGE_LENGTH}">
${text}</textarea>`;
  if (custom?.type !== 'choice')
    return html`<input ${attributes} ${INPUTS[custom?.type ?? name]} value="${text}" />`;

  const options = ['', ...custom.choices].map(
    choice => html`<option value="${choice}" ${choice === text && 'selected'}>${choice}</option>`,
  );
  return html`<select ${attributes}>
    ${options}
  </select>`;
}

export function problemText({ field, cause }: PostProblem, language: Language): string {
  const { causes, advice } = FORM_WORDS[language];
  if (cause !== 'invalid' && cause !== 'digitsLost') return causes[cause];
  return advice[field] ?? causes.invalid;
}
