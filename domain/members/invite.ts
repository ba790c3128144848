import type { Member, Role } from '../model/member';
import { readEmail } from '../readers/email';

export const INVITE_DAYS = 7;
export const MAX_INVITES_AT_ONCE = 50;

/** A workspace holds at most one invite for an address. */
export interface Invite extends Pick<Member, 'email' | 'role' | 'managerId'> {
  id: string;
  inviterName: string;
  endsAt: number;
}

/** An invite as its invitee sees it. */
export interface Invitation {
  workspaceId: string;
  workspaceName: string;
  inviterName: string;
  role: Role;
  /** The name that the invitee had there, if they were a member before. */
  formerName: string | null;
}

export function hasExpired(invite: Invite, now: number): boolean {
  return invite.endsAt <= now;
}

/** Mail programs copy a list as `Asha Rao <asha@example.in>, "Nair, Priya" <priya@example.in>`. */
const NAMED_ADDRESS = /(?<=^|[\s,;>])(?:"[^"\n]*" *|[^,;\n<>@"]*)<([^<>\n]*)>/g;

/** Reads a typed or pasted list: each address once, and the entries that are not addresses. */
export function readEmailList(text: string): { emails: string[]; unreadable: string[] } {
  const entries = text
    .replace(NAMED_ADDRESS, ' $1 ')
    .split(/[\s,;]+/)
    .filter(entry => entry !== '');
  return {
    emails: [...new Set(entries.flatMap(entry => readEmail(entry) ?? []))],
    unreadable: entries.filter(entry => readEmail(entry) === null),
  };
}
