import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Reply from 'lucide-react-native/icons/reply';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { AlertKind } from '../../../domain/alerts/alert';
import type { Tone } from '../../theme/palettes';

export const INBOX_LOOKS: Record<AlertKind, { icon: LucideIcon; tone: Tone }> = {
  newLead: { icon: UserPlus, tone: 'success' },
  repeatEnquiry: { icon: Repeat, tone: 'success' },
  leadsAssigned: { icon: Users, tone: 'success' },
  duplicateFound: { icon: Copy, tone: 'warning' },
  followUpDue: { icon: CalendarClock, tone: 'info' },
  followUpsDue: { icon: CalendarClock, tone: 'info' },
  overdueSummary: { icon: AlarmClock, tone: 'danger' },
  leadWaiting: { icon: Hourglass, tone: 'warning' },
  leadsWaiting: { icon: Hourglass, tone: 'warning' },
  teamLeadWaiting: { icon: Hourglass, tone: 'danger' },
  teamLeadsWaiting: { icon: Hourglass, tone: 'danger' },

  noteAdded: { icon: StickyNote, tone: 'info' },
  mentioned: { icon: AtSign, tone: 'info' },
  taskAssigned: { icon: ListChecks, tone: 'accent' },
  taskChanged: { icon: ListChecks, tone: 'accent' },
  taskWithdrawn: { icon: ListChecks, tone: 'accent' },
  taskDone: { icon: CircleCheck, tone: 'success' },
  clash: { icon: Copy, tone: 'warning' },
  teamClash: { icon: Copy, tone: 'warning' },
  awayWithEnquiries: { icon: Hourglass, tone: 'danger' },

  stageReached: { icon: Flag, tone: 'accent' },
  leadReplied: { icon: Reply, tone: 'info' },
  sequenceFailed: { icon: TriangleAlert, tone: 'danger' },
  sequenceNeedsTemplate: { icon: TriangleAlert, tone: 'warning' },
  mailHeld: { icon: TriangleAlert, tone: 'danger' },
  webhookDisabled: { icon: TriangleAlert, tone: 'danger' },
  webhookFailing: { icon: TriangleAlert, tone: 'danger' },
  integrationError: { icon: TriangleAlert, tone: 'danger' },
};
