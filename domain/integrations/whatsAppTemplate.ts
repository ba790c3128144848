import { z } from 'zod';
import { textSchema } from '../schemas';

export const TEMPLATE_LIMITS = { text: 1200, variables: 50, value: 200 } as const;

const VARIABLE = /\{\{\s*(\w+)\s*\}\}/g;
const PARTS = ['header', 'body'] as const;

const partSchema = z.string().max(TEMPLATE_LIMITS.text);

/** A message that Meta has approved. Its header, which may be blank, and its body number their variables apart. */
const templateSchema = z.object({
  name: textSchema(512),
  language: textSchema(16),
  header: partSchema,
  body: partSchema,
});
export type WhatsAppTemplate = z.infer<typeof templateSchema>;

export const variableSchema = z.object({
  part: z.enum(PARTS),
  name: textSchema(100),
  /** Text with our own placeholders, such as `{firstName}`. */
  value: textSchema(TEMPLATE_LIMITS.value),
});
export type Variable = z.infer<typeof variableSchema>;

export const chosenTemplateSchema = templateSchema.extend({
  variables: z.array(variableSchema).max(TEMPLATE_LIMITS.variables),
});
export type ChosenTemplate = z.infer<typeof chosenTemplateSchema>;

/** Each of a template's variables once, with no value yet, in the order that WhatsApp takes them. */
export function blankVariables(template: WhatsAppTemplate): Variable[] {
  return PARTS.flatMap(part => {
    const names = new Set([...template[part].matchAll(VARIABLE)].map(([, name = '']) => name));
    return [...names]
      .sort((a, b) => (isNumbered(a) && isNumbered(b) ? Number(a) - Number(b) : 0))
      .map(name => ({ part, name, value: '' }));
  });
}

export function isNumbered(variableName: string): boolean {
  return /^\d+$/.test(variableName);
}

/** The message as it reads with each variable's value in its place. */
export function textOf(template: ChosenTemplate): string {
  const filled = PARTS.map(part =>
    template[part].replace(
      VARIABLE,
      (whole, name: string) =>
        template.variables.find(each => each.part === part && each.name === name)?.value ?? whole,
    ),
  );
  return filled.filter(Boolean).join('\n');
}
