import type { AlertContent } from '../../../domain/alerts/alert';
import type { Member } from '../../../domain/model/member';
import type { Caller } from '../core/handlers';
import type { Services } from '../services';
import { readMembers } from '../team/members';
import { sendAlert } from './sendAlert';

/** Tells others what the caller did. The caller is never told. */
export function colleaguesOf(services: Services, { data, member: caller }: Caller) {
  return {
    /** `contentFor` gives null for a member who must not be told. */
    async alert(
      memberIds: (string | null)[],
      about: { id: string; leadId: string | null },
      contentFor: (member: Member) => AlertContent | null,
    ) {
      const otherIds = memberIds.filter(id => id !== null).filter(id => id !== caller.id);
      const members = await readMembers(data, otherIds);
      await Promise.all(
        members.map(member => {
          const content = contentFor(member);
          return content && sendAlert(services, data, member, { ...content, ...about });
        }),
      );
    },

    /** Takes an alert out of their inboxes, since what it told of has been undone. */
    async withdraw(memberIds: (string | null)[], alertId: string) {
      await Promise.all(memberIds.map(id => id && data.notificationsOf(id).doc(alertId).delete()));
    },
  };
}
