import { useEffect, useState } from 'react';
import { addressOn, type Draft } from '../../../domain/leads/contactLinks';
import type { Lead } from '../../../domain/model/lead';
import { messageProgress, type MessageRound } from '../../../domain/rounds/messageRound';
import { summaryOf } from '../../../domain/quickMessages/drafts';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useContactAppOpener } from '../../hooks/useOpenContactApp';
import { messageRound } from '../../store/rounds';
import { useLeadsWithIds } from './useLeadsWithIds';

/** The steps of a message round. Those that store anything reject if the phone cannot. */
export function useMessageRound(round: MessageRound) {
  const { links } = useServices();
  const { store, save, flush } = useSession();
  const openApp = useContactAppOpener();
  const progress = messageProgress(round, useLeadsWithIds(round.leadIds));
  const [lastSent, setLastSent] = useState<{ lead: Lead; activityId: string } | null>(null);
  // WhatsApp is slow to open, and a tap in that pause must not answer for a chat not yet seen.
  const [isAway, setIsAway] = useState(false);
  useEffect(() => links.onReturn(() => setIsAway(false)), [links]);

  function update(changes: Partial<MessageRound>) {
    const latest = messageRound.select(store.getState()) ?? round;
    store.dispatch(messageRound.set({ ...latest, ...changes }));
  }

  return {
    progress,
    /** Whether the member is back from the first waiting lead's chat. */
    isAsking: !isAway && round.opened !== null && round.opened.leadId === progress.waiting[0]?.id,
    lastSentTo: lastSent?.lead,

    async openChat(lead: Lead, draft: Draft) {
      setIsAway(true);
      update({ opened: { leadId: lead.id, text: summaryOf(draft), at: Date.now() } });
      await flush();
      const hasOpened = await openApp('whatsapp', addressOn('whatsapp', lead), draft);
      if (!hasOpened) update({ opened: null });
    },

    async confirmSent(lead: Lead) {
      const { opened, sentIds } = round;
      // The round moves on first, so that it reaches storage with the log and a restart repeats neither.
      update({ opened: null, sentIds: [...sentIds, lead.id] });
      try {
        const [activityId = ''] = await save({
          op: 'logActivity',
          payload: { leadId: lead.id, type: 'whatsapp', summary: opened?.text },
        });
        setLastSent({ lead, activityId });
      } catch (error) {
        update({ opened, sentIds });
        throw error;
      }
    },

    async undoLastSent() {
      if (!lastSent) return;
      const { lead, activityId } = lastSent;
      await save({ op: 'removeActivity', payload: { leadId: lead.id, activityId } });
      update({ sentIds: round.sentIds.filter(id => id !== lead.id) });
      setLastSent(null);
    },

    denySent: () => update({ opened: null }),
    skip: (lead: Lead) => update({ opened: null, skippedIds: [...round.skippedIds, lead.id] }),
    returnToSkipped: () => update({ skippedIds: [] }),
  };
}
