import { useTranslation } from 'react-i18next';
import { assignableMembers } from '../../domain/access';
import type { Option } from '../components/OptionSheet';
import { useTeam } from '../context/team';

/** The people whom the member may give leads to, each with their role. */
export function useAssigneeOptions(): Option<string>[] {
  const { t } = useTranslation();
  const { me, members } = useTeam();
  return assignableMembers(me, members).map(({ id, displayName, role }) => ({
    value: id,
    label: displayName,
    detail: t(`common.roles.${role}`),
  }));
}
