import { useTranslation } from 'react-i18next';
import { FALLBACK_SOURCE } from '../../domain/leadFields/schema';
import { useTeam } from '../context/team';

/** Names for what a lead and its history store, which outlive members and stages. */
export function useNames() {
  const { t } = useTranslation();
  const { membersById, stagesById, workspace } = useTeam();
  return {
    member: (id: string) => membersById.get(id)?.displayName ?? t('common.formerMember'),
    stage: (id: string) =>
      stagesById.get(id)?.name ?? workspace.formerStageNames[id] ?? t('common.deletedStage'),
    source: (source: string) => (source === FALLBACK_SOURCE ? t('common.otherSource') : source),
  };
}
