import { z } from 'zod';
import { leadFieldsSchema } from '../../../../domain/leadFields/schema';
import { SECOND } from '../../../../domain/time';
import type { Message } from '../logMessage';
import type { Person } from './people';

const text = z.string().optional();
const time = z.coerce.number().transform(seconds => seconds * SECOND);
const captioned = z.object({ caption: text }).optional();
const titled = z.object({ title: text }).optional();

const messageSchema = z.object({
  id: z.string(),
  from: text,
  from_user_id: text,
  timestamp: time,
  type: z.string(),
  text: z.object({ body: text }).optional(),
  button: z.object({ text }).optional(),
  interactive: z.object({ button_reply: titled, list_reply: titled }).optional(),
  reaction: z.object({ emoji: text }).optional(),
  image: captioned,
  video: captioned,
  document: captioned,
  system: z.object({ wa_id: text, user_id: text, previous_user_id: text }).optional(),
});
export type WireMessage = z.infer<typeof messageSchema>;

const statusSchema = z.object({
  id: z.string(),
  status: z.string(),
  timestamp: time,
  recipient_id: text,
  recipient_user_id: text,
  biz_opaque_callback_data: text,
  errors: z.array(z.object({ code: z.number() })).default([]),
});
export type WireStatus = z.infer<typeof statusSchema>;

const contactSchema = z.object({
  wa_id: text,
  user_id: text,
  profile: z.object({ name: text, username: text }).optional(),
});

const preferenceSchema = z.object({ wa_id: text, user_id: text, value: text, timestamp: time });

/** One change in a WhatsApp webhook. */
export const noticeSchema = z.object({
  metadata: z.object({ phone_number_id: z.string() }),
  contacts: z.array(contactSchema).default([]),
  messages: z.array(messageSchema).default([]),
  statuses: z.array(statusSchema).default([]),
  user_preferences: z.array(preferenceSchema).default([]),
});
export type Notice = z.infer<typeof noticeSchema>;

/** WhatsApp gives a number with its country code and no plus. */
export function personOf(waId: string | undefined, userId: string | undefined): Person {
  const phone = leadFieldsSchema.shape.phone.safeParse(`+${waId}`).data;
  return { phone: phone ?? null, userId: userId ?? null };
}

export function nameOfSender({ contacts }: Notice, { from, from_user_id }: WireMessage): string {
  const contact = contacts.find(each =>
    from_user_id ? each.user_id === from_user_id : each.wa_id === from,
  );
  return contact?.profile?.name || contact?.profile?.username || '';
}

export function asMessage(wire: WireMessage): Message {
  const { interactive, image, video, document } = wire;
  const choice = interactive?.button_reply ?? interactive?.list_reply;
  const words = wire.text?.body ?? wire.button?.text ?? choice?.title ?? wire.reaction?.emoji;
  const caption = (image ?? video ?? document)?.caption ?? '';
  return {
    id: wire.id,
    type: 'whatsapp',
    text: words ?? `[${wire.type}] ${caption}`.trim(),
    at: wire.timestamp,
  };
}
