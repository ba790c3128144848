import { ROLES } from '../../../domain/model/member';
import { linkDeals, mergeLeads } from '../../../domain/people/calls';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { finishInterruptedMerges } from './finishMerge';
import { linkPair } from './linkPair';
import { mergePair } from './mergePair';

export const people: Feature = {
  calls: [forMember(mergeLeads, ROLES, mergePair), forMember(linkDeals, ROLES, linkPair)],
  jobs: { finishMerges: { everyMinutes: 5, run: finishInterruptedMerges } },
};
