import { ROLES } from '../../../domain/model/member';
import { enrolLeads } from '../../../domain/sequences/calls';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { enrolForMember } from './enrol';

export const sequences: Feature = {
  calls: [forMember(enrolLeads, ROLES, enrolForMember)],
};
