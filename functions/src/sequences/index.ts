import { ROLES } from '../../../domain/model/member';
import {
  checkOptOut,
  deleteSequence,
  enrolLeads,
  optOutLead,
  readMailHold,
  saveSequence,
  stopEnrolment,
} from '../../../domain/sequences/calls';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { findMailHold } from '../mail/allowance';
import { removeSequence, writeSequence } from './editSequences';
import { enrolForMember } from './enrol';
import { copyOptOutToLead, optOutForMember, stopForMember } from './leadCalls';
import { sendDueSteps } from './sendDueSteps';
import { serveResubscribe, serveUnsubscribe } from './unsubscribePage';

export const sequences: Feature = {
  calls: [
    forMember(saveSequence, ['admin'], writeSequence),
    forMember(deleteSequence, ['admin'], removeSequence),
    forMember(readMailHold, ['admin'], async (services, { data }) => ({
      hold: await findMailHold(services, data),
    })),
    forMember(enrolLeads, ROLES, enrolForMember),
    forMember(stopEnrolment, ROLES, stopForMember),
    forMember(optOutLead, ROLES, optOutForMember),
    forMember(checkOptOut, ROLES, copyOptOutToLead),
  ],
  routes: { unsubscribe: serveUnsubscribe, resubscribe: serveResubscribe },
  jobs: { sendDueSteps: { everyMinutes: 1, run: sendDueSteps } },
};
