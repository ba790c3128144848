import { ROLES } from '../../../domain/model/member';
import { deleteRule, moveRule, saveRule } from '../../../domain/routing/calls';
import { withEverythingElseLast } from '../../../domain/routing/rules';
import { movedTo } from '../../../domain/setup/ordering';
import * as calls from '../../../domain/team/calls';
import type { Feature } from '../core/feature';
import { forMember, forUser } from '../core/handlers';
import { editList } from '../setup/editSettings';
import { dropClash, findClashes } from './clashes';
import { logExport, storeExportSwitch } from './exports';
import { countTeamDay, countWork, findEntries } from './figures';
import { storeLeave, storeTarget } from './memberPlans';
import { storeRule } from './rules';
import { findOpenTasks } from './tasks';

const ADMINS = ['admin'] as const;
const LEADERS = ['admin', 'manager'] as const;

export const team: Feature = {
  calls: [
    forMember(calls.readTeamDay, LEADERS, countTeamDay),
    forMember(calls.readWork, ROLES, countWork),
    forMember(calls.listEntries, ROLES, findEntries),
    forMember(calls.listTeamTasks, LEADERS, findOpenTasks),

    forMember(calls.setTarget, LEADERS, storeTarget),
    forMember(calls.setAway, ROLES, storeLeave),

    forMember(calls.listClashes, LEADERS, findClashes),
    forMember(calls.dismissClash, LEADERS, dropClash),

    forUser(calls.reportExport, logExport),
    forMember(calls.setExportSwitch, ADMINS, storeExportSwitch),

    forMember(saveRule, ADMINS, storeRule),
    forMember(moveRule, ADMINS, (_, { data }, { id, position }) =>
      editList(data.rules, rules => withEverythingElseLast(movedTo(rules, id, position))),
    ),
    forMember(deleteRule, ADMINS, (_, { data }, { id }) =>
      editList(data.rules, rules => rules.filter(rule => rule.id !== id)),
    ),
  ],
};
