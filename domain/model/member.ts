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

export interface Member {
  /** The member's Firebase uid. */
  id: string;
  displayName: string;
  email: string;
  phone: string | null;
  role: Role;
  managerId: string | null;
  /** The members whose `managerId` is this member. */
  teamIds: string[];
  active: boolean;
  /** A sign-in older than this, in seconds since 1970, does not open the workspace. */
  minAuthTime: number;
  timeZone: string;
  language: Language;
  notify: NotificationTimes;
  joinedAt: number;
}

type Joiner = Pick<
  Member,
  'id' | 'displayName' | 'email' | 'role' | 'managerId' | 'timeZone' | 'language' | 'joinedAt'
>;

export function newMember(joiner: Joiner): Member {
  return {
    ...joiner,
    phone: null,
    teamIds: [],
    active: true,
    minAuthTime: 0,
    notify: { summaryTime: '09:00', dayStart: '08:00', dayEnd: '21:00', byEmail: true },
  };
}
