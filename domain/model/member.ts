export const ROLES = ['admin', 'manager', 'agent'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Times of day are `HH:mm` in the member's zone. */
export interface NotificationTimes {
  summaryTime: string;
  dayStart: string;
  dayEnd: string;
  byEmail: boolean;
}

/** What a member aims to win each month: so much money, or so many deals. */
export interface Target {
  measure: 'value' | 'deals';
  amount: number;
}

export interface Member {
  /** The member's Firebase uid. */
  id: string;
  displayName: string;
  email: string;
  phone: string | null;
  role: Role;
  managerId: string | null;
  /** For a member who has left: their Manager then, in whose figures they stay. */
  lastManagerId: string | null;
  /** The members whose `managerId` is this member. */
  teamIds: string[];
  active: boolean;
  /** A sign-in older than this, in seconds since 1970, does not open the workspace. */
  minAuthTime: number;
  timeZone: string;
  language: Language;
  notify: NotificationTimes;
  /** The member is away until this time. */
  backAt: number | null;
  target: Target | null;
  joinedAt: number;
}

export const MEMBER_DEFAULTS = {
  lastManagerId: null,
  backAt: null,
  target: null,
} satisfies Partial<Member>;

type Joiner = Pick<
  Member,
  'id' | 'displayName' | 'email' | 'role' | 'managerId' | 'timeZone' | 'language' | 'joinedAt'
>;

export function newMember(joiner: Joiner): Member {
  return {
    ...joiner,
    ...MEMBER_DEFAULTS,
    phone: null,
    teamIds: [],
    active: true,
    minAuthTime: 0,
    notify: { summaryTime: '09:00', dayStart: '08:00', dayEnd: '21:00', byEmail: true },
  };
}
