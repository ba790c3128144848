import { UNFINISHED, type Enrolment } from '../../../domain/sequences/enrolment';
import type { Sequence } from '../../../domain/sequences/sequence';
import { derivedId } from '../core/ids';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

export function sequencesIn(data: WorkspaceData) {
  return recordsIn<Sequence>(data.workspace, 'sequences');
}

export function enrolmentsIn(data: WorkspaceData) {
  return recordsIn<Enrolment>(data.workspace, 'enrolments');
}

export function enrolmentId(leadId: string, sequenceId: string): string {
  return derivedId(leadId, sequenceId);
}

export function enrolmentsOfLead(data: WorkspaceData, leadId: string) {
  return enrolmentsIn(data).where('leadId', '==', leadId);
}

export function failedEnrolments(data: WorkspaceData, sequenceId: string) {
  return enrolmentsIn(data).where('sequenceId', '==', sequenceId).where('status', '==', 'failed');
}

export function unfinishedEnrolments(
  data: WorkspaceData,
  field: 'leadId' | 'sequenceId',
  id: string,
) {
  return enrolmentsIn(data).where(field, '==', id).where('status', 'in', UNFINISHED);
}
