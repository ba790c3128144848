import { unknownPlaceholders } from '../../../domain/leads/placeholders';
import { upserted } from '../../../domain/lists';
import type { QuickMessage } from '../../../domain/model/workspace';
import { QUICK_MESSAGE_LIMITS, refuseQuickMessage } from '../../../domain/quickMessages/calls';
import type { Caller } from '../core/handlers';
import type { Services } from '../services';
import { editWorkspace } from '../setup/editSettings';

export function putMessage(_: Services, { data }: Caller, message: QuickMessage): Promise<void> {
  return editWorkspace(data, workspace => {
    const [name] = unknownPlaceholders(`${message.subject ?? ''}\n${message.body}`, workspace);
    if (name) throw refuseQuickMessage('unknownPlaceholder', { name });
    const messages = upserted(workspace.quickMessages, [message]);
    const max = QUICK_MESSAGE_LIMITS.count;
    if (messages.length > max) throw refuseQuickMessage('tooMany', { max });
    return { quickMessages: messages };
  });
}

export function removeMessage(
  _: Services,
  { data }: Caller,
  { id }: { id: string },
): Promise<void> {
  return editWorkspace(data, ({ quickMessages }) => ({
    quickMessages: quickMessages.filter(each => each.id !== id),
  }));
}
