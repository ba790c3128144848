import { useTeam } from '../context/team';

/** Whether the member works alone, so that owners and assignees need no mention. */
export function useIsSolo(): boolean {
  const { me, members } = useTeam();
  return members.every(member => member.id === me.id || !member.active);
}
