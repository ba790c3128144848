import { z } from 'zod';
import {
  isNumbered,
  textOf,
  type ChosenTemplate,
} from '../../../../domain/integrations/whatsAppTemplate';
import { fillTemplate } from '../../../../domain/leads/placeholders';
import { languageOf } from '../../../../domain/sequences/wording';
import type { Channel, ClaimedStep } from '../../sequences/channel';
import { tagOf } from '../../sequences/lateFailure';
import { graphOf } from '../meta/graph';
import { ServiceFailure } from '../ServiceFailure';
import { withStatus } from '../status';
import { asStepFailure, lackOfTemplate } from './failures';
import { personOf } from './notice';
import { remember } from './people';
import { readWhatsApp } from './setup';

const acceptedSchema = z.object({ contacts: z.array(z.object({ wa_id: z.string() })) });

/** "Sent" here means that Meta took the message. A failure can still follow by webhook. */
export const sendByWhatsApp: Channel = async (services, data, claimed) => {
  const { step, lead, owner, address } = claimed;
  const whatsApp = await readWhatsApp(data);
  if (!whatsApp) return { kind: 'skipped', event: 'stepSkippedNoWhatsApp' };
  const language = owner?.language ?? 'en';
  if (step.channel !== 'whatsapp' || !step.template) return lackOfTemplate(language);

  const template = filledIn(step.template, claimed);
  const message = {
    messaging_product: 'whatsapp',
    ...(address.startsWith('+') ? { to: address } : { recipient: address }),
    type: 'template',
    template: onTheWire(template),
    biz_opaque_callback_data: tagOf(claimed),
  };
  const graph = graphOf(services, whatsApp.secret.token);
  try {
    const reply = await withStatus(services, whatsApp, () =>
      graph.post(`${whatsApp.connection.accountId}/messages`, message),
    );
    // In some countries, replies come from a number that differs from the one dialled.
    const person = personOf(acceptedSchema.safeParse(reply).data?.contacts[0]?.wa_id, undefined);
    if (person.phone && person.phone !== address)
      await remember(data, person, lead.id, services.clock());
    return { kind: 'sent', text: textOf(template) };
  } catch (error) {
    const mayHaveGone = !(error instanceof ServiceFailure) || error.status === undefined;
    if (mayHaveGone) throw error;
    return asStepFailure(error, language);
  }
};

function filledIn(template: ChosenTemplate, { lead, owner, workspace }: ClaimedStep) {
  const language = languageOf(template.body);
  const context = { lead, ownerName: owner?.displayName ?? '', workspace, language };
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
