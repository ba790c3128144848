import { StackActions, useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isClosed } from '../../../domain/leads/standing';
import type { Lead } from '../../../domain/model/lead';
import { winsAmong } from '../../../domain/people/relations';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { StageBadge } from '../../components/LeadBadges';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useScreenSelector } from '../../hooks/useStore';
import { selectRelations } from '../../store/selectors/people';
import { space } from '../../theme/tokens';
import { useDealWords } from './useDealWords';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

/** The person's other deals, and who shares their phone or company. A lone open deal has no card. */
export function RelatedLeadsCard({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useDealWords();
  const { deals, samePhone, sameCompany } = useScreenSelector(state =>
    selectRelations(state, lead),
  );
  const offersNewDeal = deals.length > 0 || isClosed(lead);
  if (!offersNewDeal && samePhone.length + sameCompany.length === 0) return null;

  const wins = winsAmong([lead, ...deals]);
  const won = [t('people.won', { count: wins.count }), wins.value > 0 && format.money(wins.value)];
  const asDeal = (deal: Lead) => ({ title: words.title(deal), detail: words.facts(deal) });
  const asPerson = (each: Lead) => ({ title: each.name, detail: words.facts(each, each.dealName) });

  return (
    <Card style={styles.card}>
      <Section
        title={t('people.otherDeals')}
        total={wins.count > 0 ? won.filter(Boolean).join(' · ') : undefined}
        leads={deals}
        describe={asDeal}
      />
      <Section title={t('people.samePhone')} leads={samePhone} describe={asPerson} />
      <Section
        title={t('people.sameCompany', { company: lead.company })}
        leads={sameCompany}
        describe={asPerson}
      />
      {offersNewDeal && (
        <ListRow
          icon={CirclePlus}
          title={t('people.newDeal')}
          onPress={() => navigation.navigate('NewDeal', { leadId: lead.id })}
        />
      )}
    </Card>
  );
}

interface SectionProps {
  title: string;
  total?: string;
  leads: readonly Lead[];
  describe(lead: Lead): { title: string; detail: string };
}

function Section({ title, total, leads, describe }: SectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (leads.length === 0) return null;

  return (
    <Column gap="xs" style={styles.section}>
      <Row wrap spread>
        <Text variant="tag" color="muted" role="heading" style={styles.heading}>
          {title}
        </Text>
        {total !== undefined && (
          <Text variant="tag" color="success" style={styles.heading}>
            {total}
          </Text>
        )}
      </Row>
      {leads.slice(0, shown).map(lead => (
        <ListRow
          key={lead.id}
          {...describe(lead)}
          badge={<StageBadge stageId={lead.stageId} />}
          onPress={() => navigation.dispatch(StackActions.push('Lead', { leadId: lead.id }))}
        />
      ))}
      {leads.length > shown && (
        <Button
          variant="quiet"
          label={t('people.showMore', { count: Math.min(MORE_SHOWN, leads.length - shown) })}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, gap: space.xs },
  section: { paddingTop: space.sm },
  heading: { flexShrink: 1 },
});
