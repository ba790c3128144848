import { unknownPlaceholders } from '../../../domain/leads/placeholders';
import { upserted } from '../../../domain/lists';
import type { QuickMessage, Workspace } from '../../../domain/model/workspace';
import { QUICK_MESSAGE_LIMITS, refuseQuickMessage } from '../../../domain/quickMessages/calls';
import { refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

export function putMessage(_: Services, { data }: Caller, message: QuickMessage): Promise<void> {
  return changeMessages(data, workspace => {
    const [name] = unknownPlaceholders(`${message.subject ?? ''}\n${message.body}`, workspace);
    if (name) throw refuseQuickMessage('unknownPlaceholder', { name });
    const messages = upserted(workspace.quickMessages, [message]);
    const max = QUICK_MESSAGE_LIMITS.count;
    if (messages.length > max) throw refuseQuickMessage('tooMany', { max });
    return messages;
  });
}

export function removeMessage(
  _: Services,
  { data }: Caller,
  { id }: { id: string },
): Promise<void> {
  return changeMessages(data, ({ quickMessages }) => quickMessages.filter(each => each.id !== id));
}

/** In a transaction, so that two Admins who save at once both keep their change. */
function changeMessages(data: WorkspaceData, change: (workspace: Workspace) => QuickMessage[]) {
  return data.db.runTransaction(async transaction => {
    const workspace = (await transaction.get(data.workspace)).data();
    if (!workspace) throw refuse('notMember');
    transaction.update(data.workspace, { quickMessages: change(workspace) });
  });
}
