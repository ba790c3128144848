import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeFields } from '../../../domain/leadFields/describe';
import { openFollowUpAt } from '../../../domain/leads/followUp';
import type { Lead } from '../../../domain/model/lead';
import { fieldsInUse } from '../../../domain/model/workspace';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useLostReasonText } from '../../hooks/useLostReasonText';
import { useNames } from '../../hooks/useNames';

/** Each field of the lead that has a value. */
export function LeadFacts({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { workspace } = useTeam();
  const format = useFormat();
  const names = useNames();
  const lostReasonText = useLostReasonText();
  const when = (at: number | null) => (at === null ? null : format.dayAndTime(at));

  const facts = [
    ...describeFields(
      { ...lead, nextFollowUpAt: openFollowUpAt(lead) },
      { ...workspace, customFields: fieldsInUse(workspace) },
      language,
    ),
    { label: t('common.fields.ownerId'), value: names.member(lead.ownerId) },
    { label: t('common.fields.stageId'), value: names.stage(lead.stageId) },
    { label: t('leadDetail.facts.won'), value: when(lead.wonAt) },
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
  ].filter(fact => fact.value !== null);

  return (
    <Card>
      {facts.map(({ label, value }, index) => (
        <Row key={index} accessible aria-label={`${label}: ${value}`} gap="md" style={styles.fact}>
          <Text color="muted" style={styles.label}>
            {label}
          </Text>
          <Text variant="body" selectable style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  label: { flex: 2 },
  value: { flex: 3, minWidth: 0 },
});
