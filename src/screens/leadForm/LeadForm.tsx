import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldsInUse, firstOpenStage } from '../../../domain/model/workspace';
import { FormFooter } from '../../components/FormFooter';
import { ScrollScreen } from '../../components/Screen';
import { useTeam } from '../../context/team';
import { ContactCard } from './ContactCard';
import { CustomFieldsCard } from './CustomFieldsCard';
import { DealCard } from './DealCard';
import { DuplicateHint } from './DuplicateHint';
import { DuplicateSheet } from './DuplicateSheet';
import { blankEntry, entryAfter, entryOf } from './entry';
import { FollowUpCard } from './FollowUpCard';
import { OtherDealsSheet } from './OtherDealsSheet';
import { useLeadForm } from './useLeadForm';
import { useSaveLead, type Subject } from './useSaveLead';

export function LeadForm({ stageId = '', ...subject }: Subject & { stageId?: string }) {
  const { lead, earlierDeal } = subject;
  const { t } = useTranslation();
  const { me, membersById, workspace, stages, stagesById } = useTeam();
  const [customFields] = useState(() => fieldsInUse(workspace));
  const [opening] = useState(() => {
    if (lead) return entryOf(lead);
    const stage = stagesById.get(stageId) ?? firstOpenStage(stages);
    if (!earlierDeal) return blankEntry(stage, me.id);
    const owner = membersById.get(earlierDeal.ownerId);
    return entryAfter(earlierDeal, stage, owner?.active ? owner.id : me.id);
  });
  const form = useLeadForm(opening, customFields);
  const { control } = form;
  const { save, duplicates, duplicateSheet, otherDealsSheet } = useSaveLead(form, subject);

  const newTitle = earlierDeal ? 'people.newDeal' : 'leadForm.newTitle';
  const person = (
    <ContactCard
      form={form}
      isStranger={!lead && !earlierDeal}
      openingSource={opening.fields.source}
      duplicateHint={<DuplicateHint control={control} duplicates={duplicates} />}
    />
  );
  const deal = <DealCard form={form} lead={lead} isFurtherDeal={earlierDeal !== undefined} />;

  // The person of a further deal is known already, so the deal comes first.
  return (
    <ScrollScreen
      title={t(lead ? 'leadForm.editTitle' : newTitle)}
      subtitle={(lead ?? earlierDeal)?.name}
      footer={<FormFooter save={save} hasChanges={form.formState.isDirty} />}
    >
      {earlierDeal ? deal : person}
      <FollowUpCard control={control} lead={lead} />
      {!earlierDeal && deal}
      {customFields.length > 0 && (
        <CustomFieldsCard control={control} fields={customFields} stored={opening.fields.custom} />
      )}
      {earlierDeal && person}
      {duplicateSheet && <DuplicateSheet {...duplicateSheet} />}
      {otherDealsSheet && <OtherDealsSheet {...otherDealsSheet} />}
    </ScrollScreen>
  );
}
