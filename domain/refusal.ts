export type RefusalParams = Record<string, string | number>;

/** A refusal as it travels and is stored. Its words are `<area>.refusals.<code>` in `src/i18n`. */
export interface RefusalReason {
  area: string;
  code: string;
  params: RefusalParams;
}

/** A final "no", with a reason that a member can read. Trying again unchanged will not help. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`${reason.area}.${reason.code}`);
    this.name = 'Refusal';
    this.reason = reason;
  }
}

export function refusalsOf<Code extends string>(area: string) {
  return (code: Code, params: RefusalParams = {}) => new Refusal({ area, code, params });
}

export type CommonRefusal =
  | 'badInput'
  | 'notMember'
  | 'notAllowed'
  | 'leadGone'
  | 'leadReassigned'
  | 'stageGone'
  | 'memberGone'
  | 'activityGone'
  | 'taskGone'
  | 'addressUnproved'
  | 'mailCapReached'
  | 'serverFault';

export const refuse = refusalsOf<CommonRefusal>('common');
