import type { LucideIcon } from 'lucide-react-native';
import Handshake from 'lucide-react-native/icons/handshake';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Zap from 'lucide-react-native/icons/zap';
import type { ActivityType } from '../../domain/model/timeline';

export const ACTIVITY_ICONS: Record<ActivityType, LucideIcon> = {
  call: Phone,
  meeting: Handshake,
  email: Mail,
  whatsapp: MessageCircle,
  note: StickyNote,
  system: Zap,
};
