import { LOST_REASONS } from '../leads/lostReasons';

export const MAX_CUSTOM_FIELDS = 20;

export type CustomFieldType = 'text' | 'number' | 'date' | 'choice';

/** Makes a date field a renewal or a birthday. */
export interface DateReminder {
  daysBefore: number;
  repeatsYearly: boolean;
}

export interface CustomField {
  /** Leads keep their values under this id, so renaming a field touches no lead. */
  id: string;
  label: string;
  type: CustomFieldType;
  choices: string[];
  reminder: DateReminder | null;
  /** A removed field is hidden. Its values stay on the leads. */
  removed: boolean;
}

export interface QuickMessage {
  id: string;
  name: string;
  channel: 'whatsapp' | 'email';
  subject: string | null;
  body: string;
}

export interface Workspace {
  id: string;
  name: string;
  /** An ISO 4217 code. */
  currency: string;
  timeZone: string;
  sources: string[];
  customFields: CustomField[];
  quickMessages: QuickMessage[];
  /** Offered when a deal is lost: codes from `LOST_REASONS`, or a trade's own words. */
  lostReasons: string[];
  /** By id, so that history can name a stage that was deleted. */
  formerStageNames: Record<string, string>;
  agentsMayExport: boolean;
  /** When sequences may send, as `HH:mm` in the workspace's zone. */
  sendingHours: { start: string; end: string };
  createdAt: number;
}

export const WORKSPACE_DEFAULTS = {
  lostReasons: [...LOST_REASONS],
  formerStageNames: {},
  agentsMayExport: true,
  sendingHours: { start: '09:00', end: '20:00' },
} satisfies Partial<Workspace>;

export const STAGE_KINDS = ['open', 'won', 'lost'] as const;
export type StageKind = (typeof STAGE_KINDS)[number];

export interface Stage {
  id: string;
  name: string;
  order: number;
  kind: StageKind;
}

export const STARTING_STAGES: Stage[] = [
  { id: 'contact', name: 'Contact', order: 0, kind: 'open' },
  { id: 'demo', name: 'Demo', order: 1, kind: 'open' },
  { id: 'negotiation', name: 'Negotiation', order: 2, kind: 'open' },
  { id: 'won', name: 'Won', order: 3, kind: 'won' },
  { id: 'lost', name: 'Lost', order: 4, kind: 'lost' },
];

type CustomFieldKey = `custom.${string}`;

/** The field is any one of these spellings. */
export interface TextCondition {
  field: 'city' | 'source' | 'area' | CustomFieldKey;
  values: string[];
}

/** The field lies between these amounts, both included. Null leaves that end open. */
export interface RangeCondition {
  field: 'dealValue' | CustomFieldKey;
  min: number | null;
  max: number | null;
}

export type RuleCondition = TextCondition | RangeCondition;

export interface AssignmentRule {
  id: string;
  order: number;
  /** A lead must meet them all. The rule that has none takes everything else, and stays last. */
  conditions: RuleCondition[];
  assigneeIds: string[];
  roundRobinIndex: number;
}

export function fieldsInUse(workspace: Workspace): CustomField[] {
  return workspace.customFields.filter(field => !field.removed);
}

export function inOrder<T extends { order: number }>(items: readonly T[]): T[] {
  return [...items].sort((a, b) => a.order - b.order);
}

/** Where a new lead starts. A workspace always keeps one open stage. */
export function firstOpenStage(stages: readonly Stage[]): Stage {
  const stage = inOrder(stages).find(each => each.kind === 'open');
  if (!stage) throw new Error('The workspace has no open stage');
  return stage;
}
