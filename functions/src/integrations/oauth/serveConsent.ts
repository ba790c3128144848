import type { Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import type { Member } from '../../../../domain/model/member';
import type { Route } from '../../core/feature';
import { sendPage, visitorLanguage, type Page } from '../../core/page';
import { readOne } from '../../core/records';
import { readWorkspace, type WorkspaceData } from '../../core/workspaceData';
import type { Services } from '../../services';
import { askingPage, endingPage } from './consentPages';
import {
  accountsOffered,
  confirmConsent,
  dropConsent,
  findConsent,
  redeemConsent,
  type Consent,
} from './consents';

const querySchema = z.object({ state: z.string().catch(''), code: z.string().catch('') });

interface Visit {
  data: WorkspaceData;
  consent: Consent;
  member: Member;
  code: string;
}

/**
 * Where a consent page sends the browser. A consent link can be passed to someone else, so
 * arriving here connects nothing: a GET says who would get access, and only a POST grants it.
 */
export const serveConsent: Route = async (services, request, response) => {
  // Never from the body, which a service can be made to post here with nobody tapping anything.
  const { state, code } = querySchema.parse(request.query);
  const found = await findConsent(services, state);
  const member = found && (await readOne(found.data.members.doc(found.consent.memberId)));
  if (!found || !member) return sendPage(response, endingPage(visitorLanguage(request), 'expired'));

  const visit = { ...found, member, code };
  const answer =
    request.method === 'POST' ? decide(services, visit, request) : ask(services, visit);
  const page = await answer.catch(error => {
    logger.error(`${found.consent.service} of workspace ${found.data.id} did not connect`, error);
    return endingPage(member.language, 'failed');
  });
  return sendPage(response, page);
};

async function ask(services: Services, { data, consent, member, code }: Visit): Promise<Page> {
  if (!code) {
    await dropConsent(data, consent);
    return endingPage(member.language, 'cancelled');
  }
  const redeemed = consent.redeemed ? consent : await redeemConsent(services, data, consent, code);
  const accounts = accountsOffered(redeemed, code);
  if (!accounts) return endingPage(member.language, 'expired');
  if (accounts.length === 0) return endingPage(member.language, 'noPages');
  return askingPage(consent.service, accounts, member, await readWorkspace(data));
}

async function decide(services: Services, visit: Visit, { body }: Request): Promise<Page> {
  const { data, consent, member, code } = visit;
  const accounts = accountsOffered(consent, code);
  if (!accounts) return endingPage(member.language, 'expired');
  const account = accounts.find(({ id }) => id === body?.accountId);
  if (!account) {
    await dropConsent(data, consent);
    return endingPage(member.language, 'cancelled');
  }
  await confirmConsent(services, data, consent, account);
  return endingPage(member.language, 'connected');
}
