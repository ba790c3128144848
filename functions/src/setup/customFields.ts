import { FieldPath } from 'firebase-admin/firestore';
import { renamedChoices, withField, type FieldDraft } from '../../../domain/setup/customFields';
import type { Caller } from '../core/handlers';
import { rewriteLeads } from '../core/rewriteLeads';
import type { Services } from '../services';
import { editWorkspace } from './editSettings';

/** Leads follow a choice that is renamed, and keep one that is removed. */
export async function storeCustomField(_: Services, { data }: Caller, draft: FieldDraft) {
  await editWorkspace(data, ({ customFields }) => ({
    customFields: withField(customFields, draft),
  }));

  for (const { from, to } of renamedChoices(draft)) {
    const holders = data.leads.where(new FieldPath('custom', draft.id), '==', from);
    await rewriteLeads(data, holders, ({ custom }) =>
      custom[draft.id] === from ? { custom: { ...custom, [draft.id]: to } } : null,
    );
  }
}
