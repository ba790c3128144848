import { MAIL_SERVICES } from '../../../../domain/integrations/connection';
import type { Caller } from '../../core/handlers';
import { inTransaction } from '../../core/inTransaction';
import { recordsIn } from '../../core/records';
import type { WorkspaceData } from '../../core/workspaceData';
import type { Services } from '../../services';
import { connectionsIn, deleteConnection } from '../connections';

/** Whether members may connect their mailboxes. */
export function mailSwitchOf(data: WorkspaceData) {
  return recordsIn<{ id: string; isOn: boolean }>(data.workspace, 'integrations').doc('mailSync');
}

export function switchMailSync(_: Services, { data }: Caller, { isOn }: { isOn: boolean }) {
  return inTransaction(data, async transaction => {
    if (!isOn) {
      const mailboxes = connectionsIn(data).where('service', 'in', MAIL_SERVICES);
      for (const { id } of (await transaction.get(mailboxes)).docs) {
        deleteConnection(transaction, data, id);
      }
    }
    const mailSwitch = mailSwitchOf(data);
    transaction.set(mailSwitch, { id: mailSwitch.id, isOn });
  });
}
