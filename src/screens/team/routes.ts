import type { DateRange } from '../../../domain/reports/range';
import type { WorkFigure } from '../../../domain/team/figures';
import type { ScreensOf } from '../../navigation/ScreensOf';
import { AuditLogScreen } from './AuditLogScreen';
import { ClashesScreen } from './ClashesScreen';
import { EntriesScreen } from './EntriesScreen';
import { TeamMemberScreen } from './TeamMemberScreen';
import { TeamScreen } from './TeamScreen';

export type TeamRoutes = {
  Team: undefined;
  /** Given nothing, it shows the member's own target and leave. */
  TeamMember: { memberId: string } | undefined;
  Entries: { memberId: string; figure: WorkFigure; range: DateRange };
  Clashes: undefined;
  AuditLog: undefined;
};

export const teamScreens: ScreensOf<TeamRoutes> = {
  Team: TeamScreen,
  TeamMember: TeamMemberScreen,
  Entries: EntriesScreen,
  Clashes: ClashesScreen,
  AuditLog: AuditLogScreen,
};
