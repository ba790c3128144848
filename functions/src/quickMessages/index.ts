import { deleteQuickMessage, saveQuickMessage } from '../../../domain/quickMessages/calls';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { putMessage, removeMessage } from './messages';

export const quickMessages: Feature = {
  calls: [
    forMember(saveQuickMessage, ['admin'], putMessage),
    forMember(deleteQuickMessage, ['admin'], removeMessage),
  ],
};
