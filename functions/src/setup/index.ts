import * as calls from '../../../domain/setup/calls';
import { withFieldRemoved } from '../../../domain/setup/customFields';
import { movedTo } from '../../../domain/setup/ordering';
import { withoutSource, withSource } from '../../../domain/setup/sources';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { storeCustomField } from './customFields';
import { editList, editWorkspace } from './editSettings';
import { eraseDeletedLeads } from './eraseDeletedLeads';
import { storeRule } from './rules';
import { renameSourceEverywhere } from './sources';
import { dissolveStage, storeStage } from './stages';
import { sweepStages } from './stageSweeps';
import { undeleteLead } from './undeleteLead';

const ADMINS = ['admin'] as const;

export const setup: Feature = {
  calls: [
    forMember(calls.saveStage, ADMINS, storeStage),
    forMember(calls.moveStage, ADMINS, (_, { data }, { id, position }) =>
      editList(data.stages, stages => movedTo(stages, id, position)),
    ),
    forMember(calls.deleteStage, ADMINS, dissolveStage),

    forMember(calls.addSource, ADMINS, (_, { data }, { name }) =>
      editWorkspace(data, ({ sources }) => ({ sources: withSource(sources, name) })),
    ),
    forMember(calls.renameSource, ADMINS, renameSourceEverywhere),
    forMember(calls.removeSource, ADMINS, (_, { data }, { name }) =>
      editWorkspace(data, ({ sources }) => ({ sources: withoutSource(sources, name) })),
    ),

    forMember(calls.saveRule, ADMINS, storeRule),
    forMember(calls.moveRule, ADMINS, (_, { data }, { id, position }) =>
      editList(data.rules, rules => movedTo(rules, id, position)),
    ),
    forMember(calls.deleteRule, ADMINS, (_, { data }, { id }) =>
      editList(data.rules, rules => rules.filter(rule => rule.id !== id)),
    ),

    forMember(calls.saveCustomField, ADMINS, storeCustomField),
    forMember(calls.setCustomFieldRemoved, ADMINS, (_, { data }, { id, removed }) =>
      editWorkspace(data, ({ customFields }) => ({
        customFields: withFieldRemoved(customFields, id, removed),
      })),
    ),

    forMember(calls.restoreLead, ADMINS, undeleteLead),
  ],
  jobs: {
    sweepStages: { everyMinutes: 5, run: sweepStages },
    eraseDeletedLeads: { everyMinutes: 60, run: eraseDeletedLeads },
  },
};
