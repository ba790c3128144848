import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addressOn, type Channel } from '../../../domain/leads/contactLinks';
import type { Lead } from '../../../domain/model/lead';
import type { RoundProgress } from '../../../domain/rounds/progress';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme/tokens';
import { HistoryNote } from '../history/HistoryNote';
import { LeadBrief, RecentHistory } from './LeadBrief';
import { RoundStep } from './RoundStep';

interface Props {
  title: string;
  lead: Lead;
  progress: RoundProgress;
  onReach(channel: Channel): void;
  onSkip(): void;
}

/** One lead's turn. It ends when the sheet after the call has logged it. */
export function CallStep({ title, lead, progress, onReach, onSkip }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const hasPhone = addressOn('call', lead) !== null;
  const channels: Channel[] = hasPhone ? ['whatsapp', 'call'] : ['email'];

  return (
    <RoundStep
      title={title}
      progress={progress}
      footer={
        <Row wrap>
          <Button
            grow
            variant="secondary"
            label={t('workThrough.skip')}
            onPress={onSkip}
            style={styles.button}
          />
          {channels.map(channel => (
            <Button
              grow
              key={channel}
              variant={channel === 'whatsapp' ? 'secondary' : 'primary'}
              icon={ACTIVITY_ICONS[channel]}
              label={t(`leadDetail.types.${channel}`)}
              disabled={addressOn(channel, lead) === null}
              onPress={() => onReach(channel)}
              style={styles.button}
            />
          ))}
        </Row>
      }
    >
      <LeadBrief lead={lead} />
      {!hasPhone && <Banner tone="warning" text={t('workThrough.noPhone')} />}
      <RecentHistory lead={lead} now={now} />
      <HistoryNote leadId={lead.id} />
    </RoundStep>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.md },
});
