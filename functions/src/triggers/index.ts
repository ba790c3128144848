import { deleteTrigger, saveTrigger } from '../../../domain/triggers/calls';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { removeTrigger, writeTrigger } from './editTriggers';
import { onStageChange } from './onStageChange';

export const triggers: Feature = {
  calls: [
    forMember(saveTrigger, ['admin'], writeTrigger),
    forMember(deleteTrigger, ['admin'], removeTrigger),
  ],
  watchers: {
    onStageChange: { document: 'workspaces/{workspaceId}/stageChanges/{id}', run: onStageChange },
  },
};
