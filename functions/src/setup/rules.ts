import type { TextCondition } from '../../../domain/model/workspace';
import type { Caller } from '../core/handlers';
import type { Services } from '../services';
import { storeRule as storeRuleWithConditions } from '../team/rules';

interface SingleRule extends Pick<TextCondition, 'field'> {
  id: string;
  value: string;
  assigneeIds: string[];
}

export function storeRule(
  services: Services,
  caller: Caller,
  { field, value, ...rule }: SingleRule,
) {
  const conditions = [{ field, values: [value] }];
  return storeRuleWithConditions(services, caller, { ...rule, conditions });
}
