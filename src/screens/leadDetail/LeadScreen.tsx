import type { RouteProp } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { contactOf } from '../../../domain/leadFields/addresses';
import { addressOn } from '../../../domain/leads/contactLinks';
import type { Lead } from '../../../domain/model/lead';
import type { Activity } from '../../../domain/model/timeline';
import { formatPhone } from '../../../domain/wording/format';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useNow } from '../../hooks/useNow';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';
import { HistoryNote } from '../history/HistoryNote';
import { OfferedAddresses } from '../people/OfferedAddresses';
import { RelatedLeadsCard } from '../people/RelatedLeadsCard';
import { WaitingBanner } from '../people/WaitingBanner';
import { LeadSequences } from '../sequences/LeadSequences';
import { SyncProblems } from '../sync/SyncProblems';
import { LeadTasks } from '../tasks/LeadTasks';
import { ContactButtons } from './ContactButtons';
import { EditEntrySheet } from './EditEntrySheet';
import { LeadActions } from './LeadActions';
import { LeadFacts } from './LeadFacts';
import { LeadStanding } from './LeadStanding';
import { MissingLead } from './MissingLead';
import { NextSteps } from './NextSteps';
import { NoteSheet } from './NoteSheet';
import { QuickLogBar } from './QuickLogBar';
import type { LeadDetailRoutes } from './routes';
import { StageProgress } from './StageProgress';
import { Timeline } from './Timeline';

const TABS = ['timeline', 'tasks', 'details'] as const;
type Tab = (typeof TABS)[number];

export function LeadScreen({ route }: { route: RouteProp<LeadDetailRoutes, 'Lead'> }) {
  const { leadId } = route.params;
  return <LeadAndDrafts key={leadId} leadId={leadId} />;
}

/** The sheets that take text stay open if the lead is deleted or given away, so it can still be saved. */
function LeadAndDrafts({ leadId }: { leadId: string }) {
  const lead = useStoreSelector(state => selectLead(state, leadId));
  const [isWritingNote, setIsWritingNote] = useState(false);
  const writeNote = useCallback(() => setIsWritingNote(true), []);
  const [editing, setEditing] = useState<Activity | null>(null);

  return (
    <>
      {lead ? (
        <OpenLead lead={lead} onNote={writeNote} onEdit={setEditing} />
      ) : (
        <MissingLead leadId={leadId} />
      )}
      {isWritingNote && <NoteSheet leadId={leadId} onClose={() => setIsWritingNote(false)} />}
      {editing && <EditEntrySheet entry={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

interface OpenLeadProps {
  lead: Lead;
  onNote(): void;
  onEdit(entry: Activity): void;
}

/** Its memoised parts get only the fields that they draw, so a logged call draws few of them again. */
function OpenLead({ lead, onNote, onEdit }: OpenLeadProps) {
  const now = useNow();
  const [tab, setTab] = useState<Tab>('timeline');
  const phone = addressOn('call', lead);

  return (
    <ScrollScreen
      title={lead.name}
      subtitle={phone ? formatPhone(phone) : (lead.email ?? undefined)}
      actions={<LeadActions leadId={lead.id} />}
      footer={<QuickLogBar leadId={lead.id} onNote={onNote} />}
    >
      <SyncProblems leadId={lead.id} />
      <WaitingBanner lead={lead} now={now} />
      <OfferedAddresses lead={lead} />
      <Card>
        <LeadStanding lead={lead} />
        <StageProgress id={lead.id} stageId={lead.stageId} />
        <ContactButtons id={lead.id} {...contactOf(lead)} />
      </Card>
      <NextSteps lead={lead} now={now} />
      <RelatedLeadsCard lead={lead} />
      <TabStrip tab={tab} onChange={setTab} />
      {tab !== 'details' && <HistoryNote leadId={lead.id} />}
      {tab === 'timeline' && <Timeline leadId={lead.id} now={now} onEdit={onEdit} />}
      {tab === 'tasks' && <LeadTasks lead={lead} />}
      {tab === 'details' && (
        <>
          <LeadFacts lead={lead} />
          <LeadSequences lead={lead} />
        </>
      )}
    </ScrollScreen>
  );
}

const TabStrip = memo(function TabStripView({
  tab,
  onChange,
}: {
  tab: Tab;
  onChange(tab: Tab): void;
}) {
  const { t } = useTranslation();
  const options = TABS.map(value => ({ value, label: t(`leadDetail.tabs.${value}`) }));
  return <Segmented options={options} value={tab} onChange={onChange} />;
});
