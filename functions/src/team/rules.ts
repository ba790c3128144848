import { refuse } from '../../../domain/refusal';
import { keyOfCustomField } from '../../../domain/routing/conditions';
import { refuseRouting, withRule, type RuleDraft } from '../../../domain/routing/rules';
import type { Caller } from '../core/handlers';
import { readExisting } from '../core/records';
import { readWorkspace } from '../core/workspaceData';
import type { Services } from '../services';
import { editList } from '../setup/editSettings';

export async function storeRule(_: Services, { data }: Caller, draft: RuleDraft) {
  const [members, { customFields }] = await Promise.all([
    readExisting(data.members, draft.assigneeIds),
    readWorkspace(data),
  ]);
  const activeIds = members.filter(member => member.data().active).map(member => member.id);
  if (!draft.assigneeIds.every(id => activeIds.includes(id))) throw refuse('memberGone');

  const customKeys: string[] = customFields.map(field => keyOfCustomField(field.id));
  const isUnknown = (field: string) => field.startsWith('custom.') && !customKeys.includes(field);
  if (draft.conditions.some(({ field }) => isUnknown(field))) throw refuseRouting('fieldGone');

  await editList(data.rules, rules => withRule(rules, draft));
}
