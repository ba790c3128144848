import { readHistories } from '../../../domain/history/calls';
import { ROLES } from '../../../domain/model/member';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { listHistories } from './listHistories';

export const history: Feature = {
  calls: [
    forMember(readHistories, ROLES, (_, caller, { leadIds }) => listHistories(caller, leadIds)),
  ],
};
