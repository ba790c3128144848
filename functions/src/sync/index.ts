import { ROLES } from '../../../domain/model/member';
import {
  checkSignIn,
  findDuplicates,
  readLeads,
  readServerTime,
  submitOp,
  submitOps,
} from '../../../domain/ops/calls';
import type { Feature } from '../core/feature';
import { forAnyone, forMember } from '../core/handlers';
import { listDuplicates } from './duplicates';
import { serveLeadPage } from './leadPages';
import { receiveOp } from './receiveOp';
import { receiveOps } from './receiveOps';

export const sync: Feature = {
  calls: [
    forAnyone(readServerTime, async ({ clock }) => clock()),
    forMember(checkSignIn, ROLES, async () => {}),
    forMember(readLeads, ROLES, serveLeadPage),
    forMember(submitOp, ROLES, receiveOp),
    forMember(submitOps, ROLES, receiveOps),
    forMember(findDuplicates, ROLES, listDuplicates),
  ],
};
