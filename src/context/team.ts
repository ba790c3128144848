import type { Team } from '../store/selectors/account';
import { createRequiredContext } from './createRequiredContext';

/** Provided on every screen inside a workspace. */
export const [TeamContext, useTeam] = createRequiredContext<Team>('Team');
