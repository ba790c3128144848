import { EXPORTED_FIELDS, FILE_LABELS, type ExportedField } from '../importing/fields';
import { STATUS_LABELS } from '../leadFields/labels';
import { byId } from '../lists';
import { UNDATED, type Lead } from '../model/lead';
import type { Language, Member } from '../model/member';
import { fieldsInUse, type CustomField, type Stage, type Workspace } from '../model/workspace';
import { MINUTE } from '../time';

/** A `day` is `2027-04-03`, and a `time` is `2027-04-03 14:30:00` in this device's zone. */
export type ColumnKind = 'text' | 'number' | 'amount' | 'day' | 'time';

export type Cell = string | number | null;

export interface ExportColumn {
  heading: string;
  kind: ColumnKind;
  cellOf(lead: Lead): Cell;
}

/** Takes rows a slice at a time, so that a large export is never all in memory as cells. */
export interface SheetWriter {
  add(rows: Cell[][]): void;
  finish(): Uint8Array;
}

interface Origin {
  workspace: Workspace;
  stages: readonly Stage[];
  members: readonly Member[];
}

const CUSTOM_KINDS = { text: 'text', choice: 'text', number: 'number', date: 'day' } as const;

/** The columns of an export, under the headings that an import knows. */
export function exportColumns(
  { workspace, stages, members }: Origin,
  language: Language,
): ExportColumn[] {
  const stagesById = byId(stages);
  const membersById = byId(members);
  const columns: Record<ExportedField, [ColumnKind, ExportColumn['cellOf']]> = {
    name: ['text', lead => lead.name],
    phone: ['text', lead => lead.phone],
    secondPhone: ['text', lead => lead.secondPhone],
    email: ['text', lead => lead.email],
    company: ['text', lead => lead.company],
    address: ['text', lead => lead.address],
    source: ['text', lead => lead.source],
    city: ['text', lead => lead.city],
    area: ['text', lead => lead.area],
    status: ['text', lead => STATUS_LABELS[language][lead.status]],
    score: ['number', lead => lead.score],
    stage: ['text', lead => stagesById.get(lead.stageId)?.name ?? null],
    dealName: ['text', lead => lead.dealName],
    dealValue: ['amount', lead => lead.dealValue],
    expectedCloseDate: ['day', lead => lead.expectedCloseDate],
    nextFollowUpAt: ['time', lead => localTime(lead.nextFollowUpAt)],
    tags: ['text', lead => lead.tags.join(', ') || null],
    owner: ['text', lead => membersById.get(lead.ownerId)?.displayName ?? null],
    createdAt: ['time', lead => localTime(lead.createdAt)],
    lastContactAt: ['time', lead => localTime(lead.lastContactAt)],
    closedAt: ['time', lead => localTime(lead.wonAt ?? lead.lostAt)],
    lostReason: ['text', lead => lead.lostReason],
  };

  const standard = EXPORTED_FIELDS.map(field => {
    const [kind, cellOf] = columns[field];
    return { heading: FILE_LABELS[language][field], kind, cellOf };
  });
  return [...standard, ...fieldsInUse(workspace).map(customColumn)];
}

export function exportRows(leads: readonly Lead[], columns: readonly ExportColumn[]): Cell[][] {
  return leads.map(lead => columns.map(column => column.cellOf(lead)));
}

function customColumn({ id, label, type }: CustomField): ExportColumn {
  return {
    heading: label,
    kind: CUSTOM_KINDS[type],
    cellOf(lead) {
      const value = lead.custom[id];
      if (value === undefined) return null;
      return type === 'number' && Number.isFinite(Number(value)) ? Number(value) : value;
    },
  };
}

/** Without dayjs, whose formatting would take most of a large export's time. */
export function localTime(time: number | null): string | null {
  if (time === null || time === UNDATED) return null;
  const onTheClock = new Date(time - new Date(time).getTimezoneOffset() * MINUTE);
  return onTheClock.toISOString().slice(0, 19).replace('T', ' ');
}
