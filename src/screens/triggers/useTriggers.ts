import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { targetIdOf } from '../../../domain/triggers/trigger';
import { watchTriggers } from '../../api/triggers';
import { useTeam } from '../../context/team';
import { useBackend } from '../../hooks/useBackend';
import { useWatched } from '../../hooks/useRemote';

export function useTriggers() {
  const backend = useBackend();
  return useWatched(useMemo(() => watchTriggers(backend), [backend]));
}

/** Names the stages whose triggers need this sequence or webhook. Blank if there are none. */
export function useTriggerWarning(targetId: string | undefined): string {
  const { t } = useTranslation();
  const triggers = useTriggers().data?.filter(trigger => targetIdOf(trigger) === targetId) ?? [];
  const names = useTeam()
    .stages.filter(({ id }) => triggers.some(({ onStageId }) => onStageId === id))
    .map(({ name }) => name);
  if (names.length === 0) return '';
  return t('triggers.willBreak', { count: names.length, stages: names.join(', ') });
}
