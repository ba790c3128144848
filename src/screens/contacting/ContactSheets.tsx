import { useEffect, useState } from 'react';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';
import { GapsSheet } from '../quickMessages/GapsSheet';
import { QuickMessageSheet } from '../quickMessages/QuickMessageSheet';
import { afterRestart, afterReturn, contacting, type Writing } from './contacting';
import { OutcomeSheet } from './OutcomeSheet';
import { useContact } from './useContact';

/** The sheets before and after a contact. Mounted once, it shows them over whichever screen is open. */
export function ContactSheets() {
  useReturnFromOtherApp();
  const current = useStoreSelector(contacting.select);

  if (current?.step === 'writing') return <WritingSheet {...current} />;
  if (current?.step === 'asking') return <OutcomeSheet key={current.startedAt} attempt={current} />;
  return null;
}

function useReturnFromOtherApp() {
  const { links } = useServices();
  const { store } = useSession();
  const [leftByLastRun] = useState(() => contacting.select(store.getState()));

  useEffect(() => {
    const current = () => contacting.select(store.getState());
    function advance(next: typeof afterReturn) {
      const advanced = next(current(), Date.now());
      if (advanced !== current()) store.dispatch(contacting.set(advanced));
    }
    // A reminder's Call button may have started a new one already.
    if (current() === leftByLastRun) advance(afterRestart);
    return links.onReturn(() => advance(afterReturn));
  }, [links, store, leftByLastRun]);
}

function WritingSheet({ leadId, channel, address, message }: Writing) {
  const { store } = useSession();
  const contact = useContact();
  const lead = useStoreSelector(state => selectLead(state, leadId));
  const close = () => store.dispatch(contacting.set(null));

  const isLeadGone = !lead;
  useEffect(() => {
    if (isLeadGone) store.dispatch(contacting.set(null));
  }, [isLeadGone, store]);

  if (!lead) return null;
  if (message) {
    return (
      <GapsSheet
        lead={lead}
        message={message}
        onDone={draft => contact.open(leadId, channel, address, draft)}
        onClose={close}
      />
    );
  }
  return (
    <QuickMessageSheet
      lead={lead}
      channel={channel}
      onPick={picked => contact.sendMessage(lead, picked, address)}
      onWriteOwn={() => contact.open(leadId, channel, address)}
      onClose={close}
    />
  );
}
