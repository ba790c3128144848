import * as logger from 'firebase-functions/logger';
import { fillTemplate } from '../../../domain/leads/placeholders';
import { SEQUENCE_WORDING } from '../../../domain/sequences/wording';
import { mailFailureOf } from '../mail/failure';
import { bouncesIn } from './addressLists';
import { contextFor, type Channel } from './channel';
import { SERVICE_RETRIED_AFTER } from './holds';
import { unsubscribeUrlFor } from './unsubscribeLink';

export const sendByEmail: Channel = async (services, data, claimed) => {
  const { step, owner, workspace, address } = claimed;
  const context = contextFor(claimed, step.body);
  const { language } = context;
  const subject = fillTemplate('subject' in step ? step.subject : '', context);
  const body = fillTemplate(step.body, context);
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
    const { fault, isNoSuchMailbox, detail } = mailFailureOf(error);
    if (fault === 'account')
      return { kind: 'held', by: 'mailRefused', wait: SERVICE_RETRIED_AFTER, detail };

    const bounce = bouncesIn(data).entryOf(address);
    if (isNoSuchMailbox) await bounce.set({ id: bounce.id, at: services.clock() });
    const words = SEQUENCE_WORDING[owner?.language ?? 'en'];
    const reason = isNoSuchMailbox ? words.noSuchMailbox : words.notAccepted;
    return { kind: 'failed', isFinal: fault === 'recipient', detail: `${reason} (${detail})` };
  }
};
