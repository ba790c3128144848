import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import type { Route } from '../core/feature';
import { derivedId } from '../core/ids';
import type { Enquiry } from '../intake/enquiry';
import { admitPost } from '../intake/floodLimit';
import { bodyFault, readPostedEnquiry, type PostedEnquiry } from '../intake/postedEnquiry';
import { receiveEnquiry } from '../intake/receiveEnquiries';
import { askToResubscribe } from '../sequences/optIns';
import type { Services } from '../services';
import { HONEYPOT } from './formPage';
import { findForm, type LiveForm } from './forms';
import { repliesTo } from './replies';
import { FORM_WORDS, type FormFault } from './words';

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
  const posted = readPostedEnquiry(request.body, workspace, {
    names: [...ALWAYS_READ, ...HIDDEN_FIELDS, ...form.fields],
    fallbackSource: form.defaultSource,
    language: form.language,
  });
  const outcome = await takePost(services, live, posted, request.ip ?? '').catch(error => {
    logger.error(`The form of workspace ${data.id} could not take an enquiry`, error);
    return 'unavailable' as const;
  });
  if (outcome === 'taken') reply.thank(live);
  else reply.askAgain(live, { ...posted, fault: outcome });
};

async function takePost(
  services: Services,
  live: LiveForm,
  posted: PostedEnquiry,
  senderAddress: string,
): Promise<FormFault | 'taken'> {
  if (!(await admitPost(services, live.data, senderAddress))) return 'flood';
  // A robot is thanked like anyone else, so that it learns nothing.
  if (posted.texts[HONEYPOT]) return 'taken';
  if (posted.problems.length > 0) return 'badFields';

  const enquiry = asEnquiry(posted, live);
  await receiveEnquiry(services, live.data, enquiry);
  const { email } = enquiry.fields;
  if (enquiry.consented && email) {
    // The enquiry is stored, and a failure in the reply would reveal the opt-out.
    await askToResubscribe(services, live.data, email, live.form.language).catch(error =>
      logger.error(`Workspace ${live.data.id} could not mail a link to resubscribe`, error),
    );
  }
  return 'taken';
}

function asEnquiry(
  { texts, fields, answers }: PostedEnquiry,
  { workspace, form }: LiveForm,
): Enquiry {
  const words = FORM_WORDS[form.language];
  const consent = { label: words.consentLabel, value: words.consent(workspace.name) };
  const consented = AGREEMENT.test(texts.consent ?? '');
  return {
    // A double tap or a reload posts the same visit with the same texts, and so counts once.
    id: derivedId(texts.visit || randomUUID(), JSON.stringify(texts)),
    origin: 'form',
    fields,
    answers: consented ? [...answers, consent] : answers,
    consented,
  };
}
