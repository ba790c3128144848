import { refuse } from '../../../domain/refusal';
import { withRule, type RuleDraft } from '../../../domain/setup/rules';
import type { Caller } from '../core/handlers';
import { readExisting } from '../core/records';
import type { Services } from '../services';
import { editList } from './editSettings';

export async function storeRule(_: Services, { data }: Caller, draft: RuleDraft) {
  const members = await readExisting(data.members, draft.assigneeIds);
  const activeIds = members.filter(member => member.data().active).map(member => member.id);
  if (!draft.assigneeIds.every(id => activeIds.includes(id))) throw refuse('memberGone');
  await editList(data.rules, rules => withRule(rules, draft));
}
