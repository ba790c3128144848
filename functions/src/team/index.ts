import { deleteRule, moveRule, saveRule } from '../../../domain/routing/calls';
import { withEverythingElseLast } from '../../../domain/routing/rules';
import { movedTo } from '../../../domain/setup/ordering';
import * as calls from '../../../domain/team/calls';
import type { Feature } from '../core/feature';
import { forMember, forUser } from '../core/handlers';
import { editList } from '../setup/editSettings';
import { logExport, storeExportSwitch } from './exports';
import { storeRule } from './rules';

const ADMINS = ['admin'] as const;

export const team: Feature = {
  calls: [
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
