import { ROLES } from '../../../domain/model/member';
import { findDuplicates, readServerTime, submitOp } from '../../../domain/ops/calls';
import type { Feature } from '../core/feature';
import { forMember, forUser } from '../core/handlers';
import { listDuplicates } from './duplicates';
import { receiveOp } from './receiveOp';

export const sync: Feature = {
  calls: [
    forUser(readServerTime, async ({ clock }) => clock()),
    forMember(submitOp, ROLES, receiveOp),
    forMember(findDuplicates, ROLES, listDuplicates),
  ],
};
