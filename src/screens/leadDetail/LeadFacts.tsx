import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canAssign } from '../../../domain/access';
import { describeFields } from '../../../domain/leadFields/describe';
import { placeOf } from '../../../domain/leads/contactLinks';
import { openFollowUpAt } from '../../../domain/leads/followUp';
import { UNDATED, type Lead } from '../../../domain/model/lead';
import { fieldsInUse } from '../../../domain/model/workspace';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { MapButton } from '../../components/MapButton';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useIsSolo } from '../../hooks/useIsSolo';
import { useLostReasonText } from '../../hooks/useLostReasonText';
import { useNames } from '../../hooks/useNames';
import { WonDateButton } from './WonDateButton';

interface Fact {
  label: string;
  value: string | null;
  button?: ReactNode;
}

/** Each field of the lead that has a value. */
export function LeadFacts({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { me, workspace } = useTeam();
  const isSolo = useIsSolo();
  const format = useFormat();
  const names = useNames();
  const lostReasonText = useLostReasonText();
  const { wonAt, wonById, ownerId } = lead;

  function when(at: number | null) {
    if (at === UNDATED) return t('leadDetail.facts.undated');
    return at === null ? null : format.dayAndTime(at);
  }

  const facts: Fact[] = [
    ...describeFields(
      { ...lead, address: null, nextFollowUpAt: openFollowUpAt(lead) },
      { ...workspace, customFields: fieldsInUse(workspace) },
      language,
    ),
    {
      label: t('common.fields.address'),
      value: lead.address,
      button: <MapButton place={placeOf(lead)} />,
    },
    { label: t('common.fields.ownerId'), value: isSolo ? null : names.member(ownerId) },
    { label: t('common.fields.stageId'), value: names.stage(lead.stageId) },
    {
      label: t('leadDetail.facts.won'),
      value: when(wonAt),
      button: wonAt !== null && canAssign(me) && <WonDateButton leadId={lead.id} wonAt={wonAt} />,
    },
    {
      label: t('leadDetail.facts.wonBy'),
      value: wonById === null || wonById === ownerId ? null : names.member(wonById),
    },
    { label: t('leadDetail.facts.lost'), value: when(lead.lostAt) },
    {
      label: t('common.fields.lostReason'),
      value: lead.lostReason && lostReasonText(lead.lostReason),
    },
    { label: t('leadDetail.facts.lastContact'), value: when(lead.lastContactAt) },
    { label: t('leadDetail.facts.origin'), value: t(`leadDetail.origins.${lead.origin}`) },
    { label: t('leadDetail.facts.created'), value: when(lead.createdAt) },
    { label: t('leadDetail.facts.consent'), value: when(lead.consentAt) },
    { label: t('leadDetail.facts.optedOut'), value: when(lead.optedOutAt) },
  ];

  return (
    <Card>
      {facts.map((fact, index) => fact.value !== null && <FactRow key={index} {...fact} />)}
    </Card>
  );
}

function FactRow({ label, value, button }: Fact) {
  return (
    <Row gap="xs">
      <Row grow accessible aria-label={`${label}: ${value}`} gap="md" style={styles.fact}>
        <Text color="muted" style={styles.label}>
          {label}
        </Text>
        <Text variant="body" selectable style={styles.value}>
          {value}
        </Text>
      </Row>
      {button}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  label: { width: 112 },
  value: { flex: 1, minWidth: 0 },
});
