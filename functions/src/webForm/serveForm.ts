import { randomUUID } from 'node:crypto';
import { SECOND } from '../../../domain/time';
import { VISITOR_LABELS } from '../../../domain/webForm/webForm';
import type { Route } from '../core/feature';
import { derivedId } from '../core/ids';
import type { Enquiry } from '../intake/enquiry';
import { admitPost, FLOOD_WINDOW } from '../intake/floodLimit';
import { bodyFault, readPostedEnquiry } from '../intake/postedEnquiry';
import { receiveEnquiry } from '../intake/receiveEnquiries';
import { recordConsent } from '../sequences/optOuts';
import { HONEYPOT } from './formPage';
import { findForm, type LiveForm } from './forms';
import { repliesTo } from './replies';
import { FORM_WORDS } from './words';

/**
 * Read whether or not the form shows them, since a website may post a form of
 * its own. Nobody outside the team can set a lead's owner, stage, status or score.
 */
const ALWAYS_READ = ['name', 'phone', 'email', 'city', 'area', 'source', 'message'];
const HIDDEN_FIELDS = ['consent', 'visit', HONEYPOT];

/** `on` is what a ticked checkbox posts. */
const AGREEMENT = /^(yes|true|on|1)$/i;

/** `/form/<token>`: a GET shows the form, and a POST from any origin sends an enquiry. */
export const serveForm: Route = async (services, request, response) => {
  const reply = repliesTo(request, response);
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Headers': 'Content-Type',
    'Access-Control-Allow-Methods': 'GET, POST',
    Allow: 'GET, HEAD, POST, OPTIONS',
  });
  if (request.method === 'OPTIONS') {
    response.sendStatus(204);
    return;
  }
  if (!['GET', 'HEAD', 'POST'].includes(request.method)) return reply.refuse('wrongMethod');
  const isPost = request.method === 'POST';
  const fault = isPost && bodyFault(request);
  if (fault) return reply.refuse(fault);

  const [, token = ''] = request.path.split('/');
  const live = await findForm(services.db, token);
  if (!live) return reply.refuse('unknownForm');
  if (!isPost) return reply.showForm(live);

  const { data, workspace, form } = live;
  const names = [...ALWAYS_READ, ...HIDDEN_FIELDS, ...form.fields];
  const posted = readPostedEnquiry(request.body, names, workspace, form.defaultSource);
  if (!(await admitPost(services, data, request.ip ?? ''))) {
    response.set('Retry-After', String(FLOOD_WINDOW / SECOND));
    return reply.askAgain(live, { fault: 'flood', texts: posted.texts, problems: [] });
  }
  // A robot is thanked like anyone else, so that it learns nothing.
  if (posted.texts[HONEYPOT]) return reply.thank(live);
  if (posted.problems.length > 0) return reply.askAgain(live, { ...posted, fault: 'badFields' });

  const enquiry = asEnquiry(posted, live);
  // First, so that a sequence which the new lead sets off does not meet the old opt-out.
  if (enquiry.consented) await recordConsent(services, data, enquiry.fields);
  await receiveEnquiry(services, data, enquiry);
  reply.thank(live);
};

function asEnquiry(
  { texts, fields, message }: ReturnType<typeof readPostedEnquiry>,
  { workspace, form }: LiveForm,
): Enquiry {
  const words = FORM_WORDS[form.language];
  const consented = AGREEMENT.test(texts.consent ?? '');
  const answers = [
    { label: VISITOR_LABELS[form.language].message, value: message },
    { label: words.consentLabel, value: consented ? words.consent(workspace.name) : '' },
  ];
  return {
    // A double tap or a reload posts the same visit with the same texts, and so counts once.
    id: derivedId(texts.visit || randomUUID(), JSON.stringify(texts)),
    origin: 'form',
    fields,
    answers: answers.filter(answer => answer.value !== ''),
    consented,
  };
}
