import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { addressOn, type Channel, type Draft } from '../../../domain/leads/contactLinks';
import { changesToUndo } from '../../../domain/leads/undo';
import type { Lead } from '../../../domain/model/lead';
import type { ContactType } from '../../../domain/model/timeline';
import type { QuickMessage } from '../../../domain/model/workspace';
import type { Change } from '../../../domain/ops/op';
import { summaryOf } from '../../../domain/quickMessages/drafts';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useContactAppOpener } from '../../hooks/useOpenContactApp';
import { useStoreSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { reportError } from '../../utils/reportError';
import { useFillMessage } from '../quickMessages/useFillMessage';
import { contacting, newAttempt, type Contacting } from './contacting';

export type Reachable = Pick<Lead, 'id' | 'phone' | 'secondPhone' | 'email'>;

/** Starts a contact with a lead from anywhere. `ContactSheets` takes it from there. */
export function useContact() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { store, save, flush } = useSession();
  const { quickMessages } = useTeam().workspace;
  const openApp = useContactAppOpener();
  const fillMessage = useFillMessage();

  return useMemo(() => {
    function keep(current: Contacting) {
      store.dispatch(contacting.set(current));
    }

    async function open(leadId: string, channel: Channel, address: string | null, draft?: Draft) {
      const summary = draft ? summaryOf(draft) : '';
      keep(newAttempt({ leadId, type: channel, madeBy: 'app', summary }, Date.now()));
      // A full phone must still make the call.
      await flush().catch(reportError);
      if (!(await openApp(channel, address, draft))) keep(null);
    }

    return {
      /** Goes to the other app at once. It never rejects: a failure is shown in a toast. */
      open,

      /** The same, after offering the channel's quick messages if it has any. */
      async reach(lead: Reachable, channel: Channel, address = addressOn(channel, lead)) {
        if (address && quickMessages.some(message => message.channel === channel))
          keep({ step: 'writing', leadId: lead.id, channel, address, message: null });
        else await open(lead.id, channel, address);
      },

      /** The same, with this message, after asking for any value that the lead lacks. */
      async sendMessage(
        lead: Lead,
        message: QuickMessage,
        address = addressOn(message.channel, lead),
      ) {
        const { channel } = message;
        const { draft, gaps } = fillMessage(message, lead);
        if (address && gaps.length > 0)
          keep({ step: 'writing', leadId: lead.id, channel, address, message });
        else await open(lead.id, channel, address, draft);
      },

      async sendFile(lead: Reachable) {
        const name = await sharing.sharePickedFile();
        if (name === null) return;
        const type = addressOn('whatsapp', lead) ? 'whatsapp' : 'email';
        const summary = t('contacting.fileSent', { name });
        keep(newAttempt({ leadId: lead.id, type, madeBy: 'file', summary }, Date.now()));
      },

      /** Logs a contact that has happened, with any changes that go with it, and asks how it went. */
      async log(leadId: string, type: ContactType, summary = '', ...along: Change[]) {
        const changes: Change[] = [
          { op: 'logActivity', payload: { leadId, type, summary } },
          ...along,
        ];
        const opIds = await save(...changes);
        const [id = ''] = opIds;
        keep({
          ...newAttempt({ leadId, type, madeBy: 'hand', summary }, Date.now()),
          entry: { id, leadId, summary, outcome: null, durationMin: null },
          undoing: changesToUndo(changes, opIds),
        });
      },
    };
  }, [t, sharing, store, save, flush, quickMessages, openApp, fillMessage]);
}

/** The lead whose call, or whose sheet after it, is under way. */
export function selectLeadInContact(state: RootState): string | null {
  return contacting.select(state)?.leadId ?? null;
}

export function useLeadInContact(): string | null {
  return useStoreSelector(selectLeadInContact);
}
