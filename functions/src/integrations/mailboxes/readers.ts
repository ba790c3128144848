import type { MailService } from '../../../../domain/integrations/connection';
import { gmailReader } from './gmail';
import type { MailReader } from './MailReader';
import { outlookReader } from './outlook';

export const MAIL_READERS: Record<MailService, MailReader> = {
  gmail: gmailReader,
  outlook: outlookReader,
};
