import { useTranslation } from 'react-i18next';
import { changesToLose } from '../../../domain/leads/moves';
import { followUpChanges, timeOfRetry } from '../../../domain/leads/nextDates';
import { endsTheDeal } from '../../../domain/leads/outcomes';
import { isClosed } from '../../../domain/leads/standing';
import type { Lead } from '../../../domain/model/lead';
import type { Change } from '../../../domain/ops/op';
import { Button } from '../../components/Button';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  lead: Lead;
  outcome: string | null;
  onAccept(changes: Change[]): void;
}

/** The step that usually follows an outcome, in one tap. Most outcomes have none. */
export function Suggestion({ lead, outcome, onAccept }: Props) {
  const { t } = useTranslation();
  const { stages } = useTeam();
  const format = useFormat();

  if (outcome === 'noAnswer') {
    const retryAt = timeOfRetry(Date.now());
    return (
      <Button
        grow
        variant="secondary"
        label={t('contacting.retryAt', { when: format.dayAndTime(retryAt) })}
        onPress={() => onAccept(followUpChanges(lead, retryAt))}
      />
    );
  }
  if (!endsTheDeal(outcome) || isClosed(lead)) return null;
  return (
    <Button
      grow
      variant="danger"
      label={t('contacting.markLost')}
      onPress={() => onAccept(changesToLose(lead, stages, outcome))}
    />
  );
}
