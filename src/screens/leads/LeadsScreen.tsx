import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { AwaitLeads } from '../../components/AwaitLeads';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useScreenSelector } from '../../hooks/useStore';
import { selectMatchingLeads } from '../../store/selectors/views';
import { BulkProgress } from '../bulk/BulkProgress';
import { SelectionBar } from '../bulk/SelectionBar';
import { useBulkRun } from '../bulk/useBulkRun';
import { useSelection } from '../bulk/useSelection';
import { AddLeadButton } from './AddLeadButton';
import { ClockContext } from './Clock';
import { LeadList } from './LeadList';
import { LeadsMenu } from './LeadsMenu';
import { QueryBar } from './QueryBar';
import { useLeadQuery } from './useLeadQuery';

export function LeadsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const [query, setQuery] = useLeadQuery();
  const leads = useScreenSelector(state => selectMatchingLeads(state, query, now));
  const selection = useSelection(leads);
  const bulk = useBulkRun();

  return (
    <Screen
      title={
        selection.isOn
          ? t('bulk.selected', { count: selection.leads.length })
          : t('common.tabs.Leads')
      }
      subtitle={leads.length > 0 ? t('common.leadCount', { count: leads.length }) : undefined}
      actions={
        selection.isOn ? (
          <IconButton icon={X} label={t('bulk.stopSelecting')} onPress={selection.end} />
        ) : (
          <>
            <AddLeadButton />
            <LeadsMenu query={query} leads={leads} onSelect={selection.tickNone} />
          </>
        )
      }
      footer={
        bulk.run ? (
          <BulkProgress bulk={bulk} />
        ) : (
          selection.isOn && <SelectionBar selection={selection} bulk={bulk} />
        )
      }
    >
      <AwaitLeads>
        <QueryBar query={query} onChange={setQuery} />
        <ClockContext value={now}>
          <LeadList leads={leads} selection={selection} query={query} onQueryChange={setQuery} />
        </ClockContext>
      </AwaitLeads>
    </Screen>
  );
}
