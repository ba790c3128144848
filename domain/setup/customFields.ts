import { FILE_LABELS } from '../importing/fields';
import { STANDARD_PLACEHOLDERS } from '../leads/placeholders';
import { upserted } from '../lists';
import { MAX_CUSTOM_FIELDS, type CustomField, type DateReminder } from '../model/workspace';
import { sameText } from '../readers/text';
import { SETUP_LIMITS } from './limits';
import { refuseSetup } from './refusal';
import type { Rename } from './renames';

export const CUSTOM_FIELD_TYPES = ['text', 'number', 'date', 'choice'] as const;

/** A label is also a placeholder and a spreadsheet's heading, so it may be none of these. */
const STANDARD_LABELS = [
  ...STANDARD_PLACEHOLDERS,
  ...Object.values(FILE_LABELS).flatMap(labels => Object.values(labels)),
];

export interface ChoiceDraft {
  text: string;
  /** What the choice was called before this edit. Null for a new one. */
  savedText: string | null;
}

export interface FieldDraft extends Pick<CustomField, 'id' | 'label' | 'type'> {
  choices: ChoiceDraft[];
  /** Left out, it stays as it is. */
  reminder?: DateReminder | null;
}

/** The fields with one added or changed. */
export function withField(fields: readonly CustomField[], draft: FieldDraft): CustomField[] {
  const saved = fields.find(field => field.id === draft.id);
  // The values that leads hold would not read as another type.
  if (saved && saved.type !== draft.type) throw refuseSetup('typeIsFixed');
  // A field keeps a label that has since become a standard one.
  if (draft.label !== saved?.label) checkLabel(fields, draft);
  const choices = draft.type === 'choice' ? checkedChoices(draft) : [];
  const { id, label, type, reminder = saved?.reminder ?? null } = draft;
  const removed = saved?.removed ?? false;
  const field = { id, label, type, choices, removed, reminder: type === 'date' ? reminder : null };
  return withinLimits(upserted(fields, [field]));
}

export function withFieldRemoved(
  fields: readonly CustomField[],
  id: string,
  removed: boolean,
): CustomField[] {
  return withinLimits(fields.map(field => (field.id === id ? { ...field, removed } : field)));
}

/** What the form of a saved field can change. */
export function formValuesOf({
  label,
  choices,
  reminder,
}: Pick<CustomField, 'label' | 'choices'> & Pick<FieldDraft, 'reminder'>) {
  return { label, choices, ...reminder };
}

export function renamedChoices({ id: fieldId, type, choices }: FieldDraft): Rename[] {
  if (type !== 'choice') return [];
  return choices.flatMap(({ text, savedText }) =>
    savedText === null || savedText === text ? [] : [{ fieldId, from: savedText, to: text }],
  );
}

function checkLabel(fields: readonly CustomField[], { id, label }: FieldDraft): void {
  if (/[{}]/.test(label)) throw refuseSetup('labelHasBraces');
  if (STANDARD_LABELS.some(standard => sameText(standard, label)))
    throw refuseSetup('labelIsStandard');
  const namesake = fields.find(field => field.id !== id && sameText(field.label, label));
  if (namesake) throw refuseSetup(namesake.removed ? 'labelOfRemovedField' : 'nameTaken');
}

function checkedChoices(draft: FieldDraft): string[] {
  const texts = draft.choices.map(choice => choice.text);
  if (texts.length === 0) throw refuseSetup('noChoices');
  const repeated = texts.find(text => texts.filter(other => sameText(other, text)).length > 1);
  if (repeated) throw refuseSetup('choiceRepeated', { choice: repeated });

  // Leads hold a choice as its text, so a name passed from one choice to another would mix their leads.
  const renames = renamedChoices(draft);
  const passedOn = texts.find(text => renames.some(({ from }) => from === text));
  if (passedOn) throw refuseSetup('choicesSwapped', { choice: passedOn });
  return texts;
}

function withinLimits(fields: CustomField[]): CustomField[] {
  if (fields.filter(field => !field.removed).length > MAX_CUSTOM_FIELDS)
    throw refuseSetup('tooManyFieldsInUse', { max: MAX_CUSTOM_FIELDS });
  if (fields.length > SETUP_LIMITS.customFieldsEver)
    throw refuseSetup('tooManyFieldsEver', { max: SETUP_LIMITS.customFieldsEver });
  return fields;
}
