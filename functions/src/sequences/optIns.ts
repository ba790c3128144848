import { NO_CONTACT } from '../../../domain/leadFields/addresses';
import type { Language } from '../../../domain/model/member';
import { SEQUENCE_WORDING } from '../../../domain/sequences/wording';
import { DAY } from '../../../domain/time';
import { inTransaction } from '../core/inTransaction';
import { readOne, stored } from '../core/records';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import { findMatches } from '../intake/findMatches';
import { hasProvedAdmin, readMailAllowance } from '../mail/allowance';
import { queueMail } from '../mail/outbox';
import type { Services } from '../services';
import { bouncesIn, optInsIn, optOutsIn } from './addressLists';
import { refreshMark } from './optOuts';
import { RESUBSCRIBE_DAYS, resubscribeUrlFor } from './unsubscribeLink';

/** Anyone can type an email into a form, so one that has opted out is mailed a link to confirm by. */
export async function askToResubscribe(
  services: Services,
  data: WorkspaceData,
  email: string,
  language: Language,
): Promise<void> {
  if (!(await readOne(optOutsIn(data).entryOf(email)))) return;
  if (await readOne(bouncesIn(data).entryOf(email))) return;
  if (!(await hasProvedAdmin(services, data))) return;
  if (!(await claimDailyMail(services, data, email))) return;

  const { name } = await readWorkspace(data);
  const { subject, text } = SEQUENCE_WORDING[language].resubscribeMail;
  await queueMail(services, {
    to: email,
    subject: subject(name),
    text: text(name, resubscribeUrlFor(services, data.id, email, language), RESUBSCRIBE_DAYS),
    fromName: name,
  });
}

/** False if the email was asked within a day, or the workspace's cap is spent. */
function claimDailyMail(services: Services, data: WorkspaceData, email: string): Promise<boolean> {
  const entry = optOutsIn(data).entryOf(email);
  const now = services.clock();
  return inTransaction(data, async transaction => {
    const optOut = (await transaction.get(entry)).data();
    if (!optOut || now - (optOut.askedAt ?? 0) < DAY) return false;
    const allowance = await readMailAllowance(services, data, transaction, now);
    if (allowance.left === 0) return false;
    allowance.spend(1);
    transaction.update(entry, stored({ askedAt: now }));
    return true;
  });
}

/**
 * Lifts the opt-out of an email, and of a phone that opted out in the same act.
 * Says false, and lifts nothing, if the email has opted out since it was asked.
 */
export async function resubscribe(
  services: Services,
  data: WorkspaceData,
  email: string,
  askedAt: number,
): Promise<boolean> {
  const { entries, entryOf } = optOutsIn(data);
  const isLifted = await inTransaction(data, async transaction => {
    const { docs } = await transaction.get(entries.where('emailId', '==', entryOf(email).id));
    if (docs.some(optOut => optOut.data().at > askedAt)) return false;
    for (const { ref } of docs) transaction.delete(ref);
    return true;
  });
  if (!isLifted) return false;

  const withEmail = await findMatches(data, [{ ...NO_CONTACT, email }]);
  const withEmailOrPhone = await findMatches(data, withEmail);
  for (const lead of withEmailOrPhone) await refreshMark(services, data, lead.id);
  return true;
}

/** Lifts an opt-out from before `at`, and keeps that time in case news of one is still on its way. */
export function addOptIn(data: WorkspaceData, address: string, at: number): Promise<void> {
  return inTransaction(data, async transaction => {
    const optOut = await transaction.get(optOutsIn(data).entryOf(address));
    const optIn = await transaction.get(optInsIn(data).entryOf(address));
    if (at > (optOut.data()?.at ?? 0)) transaction.delete(optOut.ref);
    if (at > (optIn.data()?.at ?? 0)) transaction.set(optIn.ref, { id: optIn.id, at });
  });
}
