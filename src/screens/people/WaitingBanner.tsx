import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { waitingSince } from '../../../domain/leads/followUp';
import type { Lead } from '../../../domain/model/lead';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useToastedAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';

/** Shown while the lead is on Home's waiting list. Logging a contact takes it off too. */
export function WaitingBanner({ lead, now }: { lead: Lead; now: number }) {
  const { t } = useTranslation();
  const { save } = useSession();
  const format = useFormat();
  const markAnswered = useToastedAction(async (enquiredAt: number) => {
    await save({ op: 'markAnswered', payload: { leadId: lead.id, enquiredAt } });
    showToast(t('people.waiting.ended'));
  });

  const since = waitingSince(lead);
  if (since === null) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={Hourglass}
        tone="warning"
        title={t('people.waiting.title')}
        detail={format.ago(since, now)}
        badge={
          <Button
            variant="quiet"
            label={t('people.waiting.end')}
            onPress={() => markAnswered.run(since)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingRight: space.sm },
});
