import type { RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { fieldsInUse, firstOpenStage } from '../../../domain/model/workspace';
import { FormFooter } from '../../components/FormFooter';
import { ScrollScreen } from '../../components/Screen';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { selectLead } from '../../store/selectors/leads';
import { MissingLead } from '../leadDetail/MissingLead';
import { ContactCard } from './ContactCard';
import { CustomFieldsCard } from './CustomFieldsCard';
import { DealCard } from './DealCard';
import { DuplicateHint } from './DuplicateHint';
import { DuplicateSheet } from './DuplicateSheet';
import { blankEntry, entryOf } from './entry';
import { FollowUpCard } from './FollowUpCard';
import type { LeadFormRoutes } from './routes';
import { useLeadForm } from './useLeadForm';
import { useSaveLead } from './useSaveLead';

export function LeadFormScreen({ route }: { route: RouteProp<LeadFormRoutes, 'LeadForm'> }) {
  const { store } = useSession();
  const { leadId, stageId } = route.params ?? {};
  // Read once: an edit is measured against the lead that the member saw, not a later one.
  const [lead] = useState(() => (leadId ? selectLead(store.getState(), leadId) : undefined));

  if (leadId && !lead) return <MissingLead leadId={leadId} />;
  return <LeadForm lead={lead} stageId={stageId} />;
}

function LeadForm({ lead, stageId = '' }: { lead?: Lead; stageId?: string }) {
  const { t } = useTranslation();
  const { me, workspace, stages, stagesById } = useTeam();
  const [customFields] = useState(() => fieldsInUse(workspace));
  const [opening] = useState(() =>
    lead ? entryOf(lead) : blankEntry(stagesById.get(stageId) ?? firstOpenStage(stages), me.id),
  );
  const form = useLeadForm(opening, customFields);
  const { control } = form;
  const { save, duplicates, duplicateSheet } = useSaveLead(form, lead);

  return (
    <ScrollScreen
      title={t(lead ? 'leadForm.editTitle' : 'leadForm.newTitle')}
      subtitle={lead?.name}
      footer={<FormFooter save={save} hasChanges={form.formState.isDirty} />}
    >
      <ContactCard
        form={form}
        isNew={!lead}
        openingSource={opening.fields.source}
        duplicateHint={<DuplicateHint control={control} duplicates={duplicates} />}
      />
      <DealCard form={form} lead={lead} />
      <FollowUpCard control={control} lead={lead} />
      {customFields.length > 0 && (
        <CustomFieldsCard control={control} fields={customFields} stored={opening.fields.custom} />
      )}
      {duplicateSheet && <DuplicateSheet {...duplicateSheet} />}
    </ScrollScreen>
  );
}
