import { useTranslation } from 'react-i18next';
import { useTeam } from '../context/team';

/** Names for the ids in a lead's history, which outlives members and stages. */
export function useNames() {
  const { t } = useTranslation();
  const { membersById, stagesById, workspace } = useTeam();
  return {
    member: (id: string) => membersById.get(id)?.displayName ?? t('common.formerMember'),
    stage: (id: string) =>
      stagesById.get(id)?.name ?? workspace.formerStageNames[id] ?? t('common.deletedStage'),
  };
}
