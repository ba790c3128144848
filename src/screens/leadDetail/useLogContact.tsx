import { useState } from 'react';
import type { ContactType } from '../../../domain/model/timeline';
import { useSession } from '../../context/session';
import { LoggedSheet, type LoggedContact } from './LoggedSheet';

export type LogContact = (type: ContactType, summary?: string) => Promise<void>;

/** Saves a contact at once, then offers to add to it. The caller mounts `sheet`. */
export function useLogContact(leadId: string) {
  const { save } = useSession();
  const [logged, setLogged] = useState<LoggedContact | null>(null);

  const logContact: LogContact = async (type, summary = '') => {
    const [activityId] = await save({
      op: 'logActivity',
      payload: { leadId, type, summary },
    });
    if (activityId) setLogged({ activityId, type, summary });
  };

  const sheet = logged && (
    <LoggedSheet
      {...logged}
      key={logged.activityId}
      leadId={leadId}
      onClose={() => setLogged(null)}
    />
  );
  return { logContact, sheet };
}
