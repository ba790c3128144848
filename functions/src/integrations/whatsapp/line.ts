import { z } from 'zod';
import {
  isNumbered,
  textOf,
  type ChosenTemplate,
} from '../../../../domain/integrations/whatsAppTemplate';
import { fillTemplate } from '../../../../domain/leads/placeholders';
import { MINUTE } from '../../../../domain/time';
import { readOne } from '../../core/records';
import { contextFor, type ClaimedStep, type WhatsAppLine } from '../../sequences/channel';
import { tagOf } from '../../sequences/lateFailure';
import { connectionsIn } from '../connections';
import { graphOf } from '../meta/graph';
import { ServiceFailure } from '../ServiceFailure';
import { withStatus } from '../status';
import { asSetback } from './failures';
import { personOf } from './notice';
import { remember } from './people';
import { readWhatsApp } from './setup';

/** After Meta has refused the whole account, thousands of due steps do not each ask it again. */
const LEFT_ALONE_FOR = 10 * MINUTE;

/** A request that never left cannot have sent anything. */
const neverLeftSchema = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
});
const acceptedSchema = z.object({ contacts: z.array(z.object({ wa_id: z.string() })) });

export const whatsAppLine: WhatsAppLine = {
  async stateOf(data, now) {
    const connection = await readOne(connectionsIn(data).doc('whatsapp'));
    if (!connection) return 'absent';
    const isDown = connection.status === 'error' && now - connection.lastTryAt < LEFT_ALONE_FOR;
    return isDown ? 'down' : 'ready';
  },

  /** "Sent" here means that Meta took the message. A failure can still follow by webhook. */
  async send(services, data, claimed) {
    const { step, lead, owner, address } = claimed;
    const whatsApp = await readWhatsApp(data);
    if (!whatsApp) return { kind: 'skipped', event: 'stepSkippedNoWhatsApp' };
    if (step.channel !== 'whatsapp' || !step.template)
      throw new Error(`The step ${step.id} has no WhatsApp template`);

    const template = filledIn(step.template, claimed);
    const message = {
      messaging_product: 'whatsapp',
      ...(address.startsWith('+') ? { to: address } : { recipient: address }),
      type: 'template',
      template: onTheWire(template),
      biz_opaque_callback_data: tagOf(claimed),
    };
    try {
      const reply = await withStatus(services, whatsApp, () =>
        graphOf(services, whatsApp).post(`${whatsApp.connection.accountId}/messages`, message),
      );
      // In some countries, replies come from a number that differs from the one dialled.
      const person = personOf(acceptedSchema.safeParse(reply).data?.contacts[0]?.wa_id, undefined);
      if (person.phone && person.phone !== address)
        await remember(data, person, lead.id, services.clock());
      return { kind: 'sent', text: textOf(template) };
    } catch (error) {
      if (!(error instanceof ServiceFailure) || mayHaveGone(error)) throw error;
      return asSetback(error, owner?.language ?? 'en');
    }
  },
};

function mayHaveGone({ status, cause }: ServiceFailure): boolean {
  return status === undefined && !neverLeftSchema.safeParse(cause).success;
}

function filledIn(template: ChosenTemplate, claimed: ClaimedStep) {
  const context = contextFor(claimed, template.body);
  const variables = template.variables.map(variable => ({
    ...variable,
    // WhatsApp refuses a value that is blank, or has a line break or a run of spaces.
    value: fillTemplate(variable.value, context).replace(/\s+/g, ' ').trim() || '-',
  }));
  return { ...template, variables };
}

function onTheWire({ name, language, variables }: ChosenTemplate) {
  const parts = new Set(variables.map(variable => variable.part));
  const components = [...parts].map(part => ({
    type: part,
    parameters: variables
      .filter(variable => variable.part === part)
      .map(variable => ({
        type: 'text',
        text: variable.value,
        ...(!isNumbered(variable.name) && { parameter_name: variable.name }),
      })),
  }));
  return { name, language: { code: language }, components };
}
