import type { RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../../context/session';
import { selectLead } from '../../store/selectors/leads';
import { MissingLead } from '../leadDetail/MissingLead';
import { LeadForm } from './LeadForm';
import type { LeadFormRoutes } from './routes';

export function LeadFormScreen({ route }: { route: RouteProp<LeadFormRoutes, 'LeadForm'> }) {
  const { leadId, stageId } = route.params ?? {};
  const lead = useLeadAsOpened(leadId);
  if (leadId && !lead) return <MissingLead leadId={leadId} />;
  return <LeadForm lead={lead} stageId={stageId} />;
}

export function NewDealScreen({ route }: { route: RouteProp<LeadFormRoutes, 'NewDeal'> }) {
  const { leadId, savedWith } = route.params;
  const earlierDeal = useLeadAsOpened(leadId);
  if (!earlierDeal) return <MissingLead leadId={leadId} />;
  return <LeadForm earlierDeal={earlierDeal} savedWith={savedWith} />;
}

/** Read once: an edit is measured against the lead that the member saw, not a later one. */
function useLeadAsOpened(leadId: string | undefined) {
  const { store } = useSession();
  const [lead] = useState(() => (leadId ? selectLead(store.getState(), leadId) : undefined));
  return lead;
}
