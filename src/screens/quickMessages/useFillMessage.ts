import { useCallback } from 'react';
import type { Lead } from '../../../domain/model/lead';
import type { QuickMessage } from '../../../domain/model/workspace';
import { fillMessage } from '../../../domain/quickMessages/drafts';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';

/** Gives a quick message as one lead would get it. */
export function useFillMessage() {
  const { language } = usePreferences();
  const { workspace, membersById } = useTeam();
  return useCallback(
    (message: QuickMessage, lead: Lead, typedValues?: Record<string, string | undefined>) => {
      const ownerName = membersById.get(lead.ownerId)?.displayName ?? '';
      return fillMessage(message, { lead, ownerName, workspace, language, typedValues });
    },
    [language, workspace, membersById],
  );
}
