import { z } from 'zod';
import type { WhatsAppTemplate } from '../../../../domain/integrations/whatsAppTemplate';
import type { Caller } from '../../core/handlers';
import type { Services } from '../../services';
import { graphOf } from '../meta/graph';
import { noticingFailure } from '../status';
import { readWhatsApp } from './setup';

const componentSchema = z.object({
  type: z.string(),
  format: z.string().optional(),
  text: z.string().optional(),
  buttons: z.array(z.object({ type: z.string(), url: z.string().optional() })).default([]),
});
const listedSchema = z.object({
  name: z.string(),
  language: z.string(),
  status: z.string(),
  category: z.string(),
  components: z.array(componentSchema),
});
type Listed = z.infer<typeof listedSchema>;

const FIXED_BUTTONS = ['QUICK_REPLY', 'PHONE_NUMBER', 'URL'];

export async function listTemplates(services: Services, { data }: Caller) {
  const whatsApp = await readWhatsApp(data);
  if (!whatsApp) return { templates: null };
  const listed = await noticingFailure(services, whatsApp, () =>
    graphOf(services, whatsApp).list(
      `${whatsApp.businessAccountId}/message_templates`,
      { fields: Object.keys(listedSchema.shape).join() },
      listedSchema,
    ),
  );
  return { templates: listed.filter(canBeSent).map(asTemplate) };
}

function canBeSent({ status, category, components }: Listed): boolean {
  return status === 'APPROVED' && category !== 'AUTHENTICATION' && components.every(needsOnlyText);
}

/** A step has no picture to give a header, and no value to give a button. */
function needsOnlyText({ type, format, buttons }: Listed['components'][number]): boolean {
  if (type === 'HEADER') return format === 'TEXT';
  if (type !== 'BUTTONS') return type === 'BODY' || type === 'FOOTER';
  return buttons.every(
    button => FIXED_BUTTONS.includes(button.type) && !button.url?.includes('{{'),
  );
}

function asTemplate({ name, language, components }: Listed): WhatsAppTemplate {
  const textIn = (type: string) => components.find(each => each.type === type)?.text ?? '';
  return { name, language, header: textIn('HEADER'), body: textIn('BODY') };
}
