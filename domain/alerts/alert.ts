/** What each kind of alert says, beside its fixed words. */
export interface AlertParams {
  newLead: { leadName: string; source: string };
  repeatEnquiry: { leadName: string };
  leadsAssigned: { count: number };
  duplicateFound: { leadName: string; ownerName: string };
  taskAssigned: { title: string };
  followUpDue: { leadName: string };
  /** `hasMore` says that the count of follow-ups was cut short. */
  overdueSummary: { followUps: number; tasks: number; hasMore?: boolean };
  leadWaiting: { leadName: string; minutes: number };
  teamLeadWaiting: { leadName: string; ownerName: string; minutes: number };
  stageReached: { leadName: string; stageName: string };
  sequenceFailed: { leadName: string; sequenceName: string };
  leadReplied: { leadName: string };
  webhookDisabled: { host: string };
  integrationError: { service: string };
}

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

export type AlertWording = { [Kind in AlertKind]: (params: AlertParams[Kind]) => AlertText };
