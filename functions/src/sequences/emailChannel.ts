import * as logger from 'firebase-functions/logger';
import { fillTemplate } from '../../../domain/leads/placeholders';
import { languageOf, SEQUENCE_WORDING } from '../../../domain/sequences/wording';
import { mailFailureOf } from '../mail/failure';
import { bouncesIn } from './addressLists';
import type { Channel } from './channel';
import { unsubscribeUrlFor } from './unsubscribeLink';

export const sendByEmail: Channel = async (services, data, claimed) => {
  const { step, lead, owner, workspace, address } = claimed;
  const language = languageOf(step.body);
  const fill = (template: string) =>
    fillTemplate(template, { lead, ownerName: owner?.displayName ?? '', workspace, language });
  const subject = fill('subject' in step ? step.subject : '');
  const body = fill(step.body);
  const footer = SEQUENCE_WORDING[language].mailFooter(workspace.name);
  const unsubscribeUrl = unsubscribeUrlFor(services, data.id, address, language);

  try {
    await services.mailer.send({
      to: address,
      subject,
      text: `${body}\n\n-- \n${footer}\n${unsubscribeUrl}`,
      fromName: workspace.name,
      replyTo: owner && { name: owner.displayName, address: owner.email },
      unsubscribeUrl,
    });
    return { kind: 'sent', text: `${subject}\n${body}` };
  } catch (error) {
    logger.warn(`Mail for the enrolment ${claimed.enrolment.id} failed`, error);
    const { isFinal, isNoSuchMailbox, detail } = mailFailureOf(error);
    const bounce = bouncesIn(data).entryOf(address);
    if (isNoSuchMailbox) await bounce.set({ id: bounce.id, at: services.clock() });
    const words = SEQUENCE_WORDING[owner?.language ?? 'en'];
    const reason = isNoSuchMailbox ? words.noSuchMailbox : words.notAccepted;
    return { kind: 'failed', isFinal, detail: `${reason} (${detail})` };
  }
};
