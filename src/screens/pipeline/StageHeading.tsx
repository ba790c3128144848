import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BoardColumn } from '../../../domain/leads/board';
import { formatNumber } from '../../../domain/wording/format';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { STAGE_TONES } from '../../components/LeadBadges';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export function StageHeading({ column: { stage, leads, value } }: { column: BoardColumn }) {
  const { t } = useTranslation();
  const sum = useFormat().shortMoney(value);
  return (
    <Row
      grow
      wrap
      spread
      accessible
      role="heading"
      aria-label={`${stage.name}: ${t('common.leadCount', { count: leads.length })}, ${sum}`}
      style={styles.heading}
    >
      <Row style={styles.shrinking}>
        <Text variant="cardTitle" numberOfLines={2} style={styles.shrinking}>
          {stage.name}
        </Text>
        <Badge tone={STAGE_TONES[stage.kind]} label={formatNumber(leads.length)} />
      </Row>
      <Text variant="body" color="muted">
        {sum}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  shrinking: { flexShrink: 1 },
});
