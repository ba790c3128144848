import type { z } from 'zod';
import type { saveCustomField } from '../../../domain/setup/calls';
import { formValuesOf, renamedChoices, withField } from '../../../domain/setup/customFields';
import { checkFormIsFresh } from '../../../domain/setup/staleForm';
import type { Caller } from '../core/handlers';
import type { Services } from '../services';
import { editAndRename } from './renames';

/** Leads follow a choice that is renamed, and keep one that is removed. */
export function storeCustomField(
  services: Services,
  { data }: Caller,
  { opened, ...draft }: z.output<typeof saveCustomField.input>,
) {
  return editAndRename(services, data, renamedChoices(draft), ({ customFields }) => {
    const saved = customFields.find(field => field.id === draft.id);
    const choices = draft.choices.map(choice => choice.text);
    checkFormIsFresh(['label', 'choices', 'daysBefore', 'repeatsYearly'], {
      saved: saved && formValuesOf(saved),
      opened: opened && formValuesOf(opened),
      wanted: formValuesOf({ ...draft, choices }),
    });
    return { customFields: withField(customFields, draft) };
  });
}
