import { useTranslation } from 'react-i18next';
import type { Position } from '../../../domain/members/calls';
import { useTeam } from '../../context/team';

/** A role in words, with the Manager if there is one. */
export function usePositionText(): (position: Position) => string {
  const { t } = useTranslation();
  const { membersById } = useTeam();
  return ({ role, managerId }) => {
    const manager = managerId === null ? undefined : membersById.get(managerId);
    const roleName = t(`common.roles.${role}`);
    return manager
      ? t('members.inTeamOf', { role: roleName, name: manager.displayName })
      : roleName;
  };
}
