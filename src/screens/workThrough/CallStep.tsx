import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { followUpChanges } from '../../../domain/leads/nextDates';
import type { Outcome } from '../../../domain/leads/outcomes';
import type { Lead } from '../../../domain/model/lead';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { NextDateChips } from '../../components/NextDateChips';
import { OutcomeChips } from '../../components/OutcomeChips';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollScreen } from '../../components/Screen';
import { useSession } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useOpenContactApp } from '../../hooks/useOpenContactApp';
import { LeadBrief, RecentHistory } from './LeadBrief';
import type { Ending } from './useCallRound';

interface Props {
  lead: Lead;
  now: number;
  /** How many of the round's leads came before this one. */
  passed: number;
  total: number;
  onCall(): void;
  onEnd(ending: Ending): void;
}

/** One lead's three taps: the call, its outcome, which logs it, and the next date. */
export function CallStep({ lead, now, passed, total, onCall, onEnd }: Props) {
  const { t } = useTranslation();
  const { save } = useSession();
  const openApp = useOpenContactApp(lead);
  const [hasDialled, setHasDialled] = useState(false);
  const [logged, setLogged] = useState<{ activityId: string; outcome: Outcome } | null>(null);
  const leadId = lead.id;

  function call() {
    onCall();
    setHasDialled(true);
    openApp('call');
  }

  const saveOutcome = useAction(async (outcome: Outcome) => {
    const [opId] = await save(
      logged
        ? { op: 'editActivity', payload: { leadId, activityId: logged.activityId, outcome } }
        : { op: 'logActivity', payload: { leadId, type: 'call', outcome } },
    );
    if (opId) setLogged({ activityId: logged?.activityId ?? opId, outcome });
  });

  const saveNextDate = useAction(async (at: number | null) => {
    await save(...followUpChanges(lead, at));
    onEnd('called');
  });

  return (
    <ScrollScreen
      title={t('home.workThrough')}
      subtitle={t('workThrough.position', { position: passed + 1, total })}
      footer={
        <Row wrap>
          <Button
            grow
            variant="secondary"
            label={t(logged ? 'workThrough.next' : 'workThrough.skip')}
            onPress={() => onEnd(logged ? 'called' : 'skipped')}
          />
          <Button
            grow
            variant={hasDialled ? 'secondary' : 'primary'}
            icon={Phone}
            label={t(hasDialled ? 'workThrough.callAgain' : 'leadDetail.types.call')}
            disabled={lead.phone === null}
            onPress={call}
          />
        </Row>
      }
    >
      <ProgressBar fraction={passed / total} />
      <LeadBrief lead={lead} now={now} />
      {lead.phone === null && <Banner tone="warning" text={t('workThrough.noPhone')} />}
      {hasDialled ? (
        <Card>
          <OutcomeChips type="call" value={logged?.outcome ?? null} onPick={saveOutcome.run} />
          {logged && <NextDateChips lead={lead} onPick={saveNextDate.run} />}
          <ErrorBanner error={saveNextDate.error ?? saveOutcome.error} />
        </Card>
      ) : (
        <RecentHistory leadId={leadId} now={now} />
      )}
    </ScrollScreen>
  );
}
