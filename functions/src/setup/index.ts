import * as calls from '../../../domain/setup/calls';
import { withFieldRemoved } from '../../../domain/setup/customFields';
import { movedTo } from '../../../domain/setup/ordering';
import {
  withoutSource,
  withSource,
  withSourceMerged,
  withSourceRenamed,
} from '../../../domain/setup/sources';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { storeCustomField } from './customFields';
import { editList, editWorkspace } from './editSettings';
import { eraseDeletedLeads } from './eraseDeletedLeads';
import { editAndRename, sweepRenames } from './renames';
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
    forMember(calls.renameSource, ADMINS, (services, { data }, { from, to }) =>
      editAndRename(services, data, [{ fieldId: null, from, to }], ({ sources }) => ({
        sources: withSourceRenamed(sources, from, to),
      })),
    ),
    forMember(calls.mergeSources, ADMINS, (services, { data }, { from, to }) =>
      editAndRename(services, data, [{ fieldId: null, from, to }], ({ sources }) => ({
        sources: withSourceMerged(sources, from, to),
      })),
    ),
    forMember(calls.removeSource, ADMINS, (_, { data }, { name }) =>
      editWorkspace(data, ({ sources }) => ({ sources: withoutSource(sources, name) })),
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
    sweepRenames: { everyMinutes: 5, run: sweepRenames },
    eraseDeletedLeads: { everyMinutes: 60, run: eraseDeletedLeads },
  },
};
