import type { LostReason } from '../../../../domain/leads/lostReasons';
import type { CustomFieldType, DateReminder, StageKind } from '../../../../domain/model/workspace';

/** A name that is the same in every language is given once. */
export type Words = string | [english: string, hindi: string];

/** What a new workspace of one trade starts with. */
export interface Preset {
  stages: { id: string; name: Words; kind?: StageKind }[];
  sources: Words[];
  fields: {
    id: string;
    label: Words;
    type: CustomFieldType;
    choices?: Words[];
    reminder?: DateReminder;
  }[];
  lostReasons: (LostReason | [english: string, hindi: string])[];
  messages: { id: string; name: Words; body: Words }[];
}
