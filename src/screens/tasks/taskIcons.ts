import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { TaskKind } from '../../../domain/model/task';
import { ACTIVITY_ICONS } from '../../components/activityIcons';

export const TASK_ICONS: Record<TaskKind, LucideIcon> = {
  todo: ListChecks,
  call: ACTIVITY_ICONS.call,
  meeting: ACTIVITY_ICONS.meeting,
  visit: MapPin,
};
