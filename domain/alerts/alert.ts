import type { AutomationAlertParams } from './automation';

export interface LeadAlertParams {
  newLead: { leadName: string; source: string };
  repeatEnquiry: { leadName: string };
  leadsAssigned: { count: number };
  duplicateFound: { leadName: string; ownerName: string };
  followUpDue: { leadName: string };
  followUpsDue: { count: number };
  overdueSummary: {
    followUps: number;
    tasks: number;
    /** For a Manager or an Admin: what the members under them have left undone. */
    team?: { followUps: number; enquiries: number };
  };
  leadWaiting: { leadName: string; minutes: number };
  leadsWaiting: { count: number };
  teamLeadWaiting: { leadName: string; ownerName: string; minutes: number; isAway?: boolean };
  teamLeadsWaiting: { count: number };
}

export interface TaskParams {
  title: string;
  taskId?: string;
  /** Who gave, changed or finished it. */
  byName?: string;
  /** Only for a member who may see that lead. */
  leadName?: string;
  /** When it is due, in the member's zone, as `YYYY-MM-DDTHH:mm`. */
  due?: string;
}

interface NoteParams {
  leadName: string;
  byName: string;
  text: string;
}

export interface TeamAlertParams {
  noteAdded: NoteParams;
  mentioned: NoteParams;
  taskAssigned: TaskParams;
  taskChanged: TaskParams;
  taskWithdrawn: TaskParams;
  taskDone: TaskParams;
  clash: { leadName: string; byName: string };
  teamClash: { leadName: string; byName: string; ownerName: string };
  awayWithEnquiries: { memberId: string; memberName: string; count: number };
}

/** What each kind of alert says, beside its fixed words. */
export interface AlertParams extends LeadAlertParams, TeamAlertParams, AutomationAlertParams {}

export type AlertKind = keyof AlertParams;

export type AlertContent<Kind extends AlertKind = AlertKind> = {
  [K in Kind]: { kind: K; params: AlertParams[K] };
}[Kind];

export type Alert = AlertContent & {
  /** Derived from the alert's cause, so that one cause alerts a member once. */
  id: string;
  leadId: string | null;
};

/** An alert in a member's inbox. A TTL policy removes it after `expiresAt`. */
export type Notification = Alert & { createdAt: number; readAt: number | null; expiresAt: number };

/** The server's alert and the phone's reminder share this id, so that the phone shows only one. */
export function followUpAlert(lead: { id: string; name: string }, dueAt: number): Alert {
  return {
    id: `followUp-${lead.id}-${dueAt}`,
    kind: 'followUpDue',
    params: { leadName: lead.name },
    leadId: lead.id,
  };
}

export interface AlertText {
  title: string;
  body: string;
}

export type WordingOf<Params> = { [Kind in keyof Params]: (params: Params[Kind]) => AlertText };
