import { ROLES } from '../../../domain/model/member';
import {
  checkOptOut,
  checkSequences,
  deleteSequence,
  enrolLeads,
  optOutLead,
  resumeFailed,
  saveSendingHours,
  saveSequence,
  stopEnrolment,
} from '../../../domain/sequences/calls';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { removeSequence, writeSendingHours, writeSequence } from './editSequences';
import { enrolForMember } from './enrol';
import { describeHealth } from './health';
import { copyOptOutToLead, optOutForMember, stopForMember } from './leadCalls';
import { resumeAllFailed } from './resume';
import { sendDueSteps } from './sendDueSteps';
import { serveResubscribe, serveUnsubscribe } from './unsubscribePage';

export const sequences: Feature = {
  calls: [
    forMember(saveSequence, ['admin'], writeSequence),
    forMember(deleteSequence, ['admin'], removeSequence),
    forMember(saveSendingHours, ['admin'], writeSendingHours),
    forMember(checkSequences, ['admin'], describeHealth),
    forMember(resumeFailed, ['admin'], resumeAllFailed),
    forMember(enrolLeads, ROLES, enrolForMember),
    forMember(stopEnrolment, ROLES, stopForMember),
    forMember(optOutLead, ROLES, optOutForMember),
    forMember(checkOptOut, ROLES, copyOptOutToLead),
  ],
  routes: { unsubscribe: serveUnsubscribe, resubscribe: serveResubscribe },
  jobs: { sendDueSteps: { everyMinutes: 1, run: sendDueSteps } },
};
