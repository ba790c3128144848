import BellRing from 'lucide-react-native/icons/bell-ring';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Mails from 'lucide-react-native/icons/mails';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plug from 'lucide-react-native/icons/plug';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Signpost from 'lucide-react-native/icons/signpost';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Split from 'lucide-react-native/icons/split';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import UsersRound from 'lucide-react-native/icons/users-round';
import Webhook from 'lucide-react-native/icons/webhook';
import Zap from 'lucide-react-native/icons/zap';
import { ROLES, type Role } from '../../../domain/model/member';

const everyone: readonly Role[] = ROLES;
const leaders: readonly Role[] = ['admin', 'manager'];
const admins: readonly Role[] = ['admin'];

export const SECTIONS = [
  {
    name: 'team',
    links: [
      { route: 'TeamMember', icon: Target, roles: everyone },
      { route: 'Team', icon: UsersRound, roles: leaders, needsColleagues: true },
      { route: 'Clashes', icon: Copy, roles: leaders, needsColleagues: true },
      { route: 'AuditLog', icon: ScrollText, roles: admins, needsColleagues: true },
    ],
  },
  {
    name: 'phone',
    links: [
      { route: 'NotificationSettings', icon: BellRing, roles: everyone },
      { route: 'Sync', icon: RefreshCw, roles: everyone },
      { route: 'CarriedLeads', icon: Smartphone, roles: leaders },
    ],
  },
  {
    name: 'workspace',
    links: [
      { route: 'Members', icon: Users, roles: admins },
      { route: 'Stages', icon: Columns3, roles: admins },
      { route: 'Sources', icon: Signpost, roles: admins },
      { route: 'CustomFields', icon: ListPlus, roles: admins },
      { route: 'QuickMessages', icon: MessageSquareText, roles: admins },
      { route: 'DeletedLeads', icon: Trash, roles: admins },
    ],
  },
  {
    name: 'automation',
    links: [
      { route: 'AssignmentRules', icon: Split, roles: admins },
      { route: 'WebForm', icon: Globe, roles: admins },
      { route: 'Sequences', icon: Mails, roles: admins },
      { route: 'Triggers', icon: Zap, roles: admins },
      { route: 'Webhooks', icon: Webhook, roles: admins },
      { route: 'Integrations', icon: Plug, roles: everyone },
    ],
  },
] as const;
