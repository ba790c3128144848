/** What a stage change's triggers did, under that change's id, so that it is done once and can be taken back. */
export interface Firing {
  id: string;
  /** Null where the effects were not recorded. */
  leadId: string | null;
  taskIds: string[];
  alerts: { memberId: string; id: string }[];
  deliveryIds: string[];
  expiresAt: number;
}
