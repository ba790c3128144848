import type { Draft } from '../leads/contactLinks';
import { fillTemplate, gapsIn, placeholderLabel, type MessageContext } from '../leads/placeholders';
import { ACTIVITY_LIMITS } from '../model/timeline';
import type { QuickMessage } from '../model/workspace';

export interface FilledMessage {
  /** Each gap shows in it as its label in brackets, so it is not to be sent while there are any. */
  draft: Draft;
  /** The placeholders for which the lead has no value, and the message no fallback. */
  gaps: { name: string; label: string }[];
}

export function fillMessage(
  { subject, body }: QuickMessage,
  context: MessageContext,
): FilledMessage {
  const gaps = gapsIn(`${subject ?? ''}\n${body}`, context).map(name => ({
    name,
    label: placeholderLabel(name, context.workspace, context.language),
  }));
  const marks = Object.fromEntries(gaps.map(({ name, label }) => [name, `[${label}]`]));
  const fill = (text: string) =>
    fillTemplate(text, { ...context, typedValues: { ...context.typedValues, ...marks } });
  return { draft: { subject: subject && fill(subject), body: fill(body) }, gaps };
}

/** What the timeline keeps of a message. */
export function summaryOf({ subject, body }: Draft): string {
  return [subject, body].filter(Boolean).join('\n').slice(0, ACTIVITY_LIMITS.summary);
}
