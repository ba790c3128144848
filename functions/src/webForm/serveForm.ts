import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { isFatal } from '../../../domain/leadFields/read';
import { linesOf, postedSchema, type Posted } from '../../../domain/portals/postedLines';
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

const HIDDEN_FIELDS = ['consent', 'visit', HONEYPOT];

/** `on` is what a ticked checkbox posts. */
const AGREEMENT = /^(yes|true|on|1)$/i;

type FormPost = PostedEnquiry & { body: Posted };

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
  // Everything is read, whether or not the form shows it, since a website may post a form of its own.
  const body = postedSchema.parse(request.body);
  const lines = linesOf(body).filter(({ label }) => !HIDDEN_FIELDS.includes(label));
  const posted = readPostedEnquiry(lines, workspace, {
    alsoRead: ['source'],
    now: services.clock(),
    fallbackSource: form.defaultSource,
    language: form.language,
  });
  const outcome = await takePost(services, live, { ...posted, body }, request.ip ?? '').catch(
    error => {
      logger.error(`The form of workspace ${data.id} could not take an enquiry`, error);
      return 'unavailable' as const;
    },
  );
  if (outcome === 'taken') reply.thank(live);
  else
    reply.askAgain(live, {
      fault: outcome,
      texts: posted.input,
      problems: posted.problems.filter(isFatal),
    });
};

async function takePost(
  services: Services,
  live: LiveForm,
  posted: FormPost,
  senderAddress: string,
): Promise<FormFault | 'taken'> {
  if (!(await admitPost(services, live.data, senderAddress))) return 'flood';
  // A robot is thanked like anyone else, so that it learns nothing.
  if (posted.body[HONEYPOT]) return 'taken';
  if (posted.problems.some(isFatal)) return 'badFields';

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

function asEnquiry({ body, fields, answers }: FormPost, { workspace, form }: LiveForm): Enquiry {
  const words = FORM_WORDS[form.language];
  const consent = { label: words.consentLabel, value: words.consent(workspace.name) };
  const consented = linesOf({ consent: body.consent }).some(({ value }) => AGREEMENT.test(value));
  return {
    // A double tap or a reload posts the same visit with the same texts, and so counts once.
    id: derivedId(body.visit ? JSON.stringify(body) : randomUUID()),
    origin: 'form',
    fields,
    answers: consented ? [...answers, consent] : answers,
    consented,
  };
}
