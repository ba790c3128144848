import type { QuickMessage } from '../../domain/model/workspace';
import type { Sequence } from '../../domain/sequences/sequence';
import type { Trigger } from '../../domain/triggers/trigger';
import type { WorkspaceData } from '../../functions/src/core/workspaceData';
import { sequencesIn } from '../../functions/src/sequences/collections';
import type { Services } from '../../functions/src/services';
import { triggersIn } from '../../functions/src/triggers/collections';

const WELCOME: Sequence = {
  id: 'welcome',
  name: 'Welcome a new enquiry',
  steps: [
    {
      id: 'thanks',
      delayDays: 0,
      channel: 'email',
      subject: 'Thank you for your enquiry, {firstName}',
      body: 'Hello {firstName},\n\nThank you for getting in touch. When is a good time to call you?\n\n{owner}\n{company}',
    },
    {
      id: 'visit',
      delayDays: 3,
      channel: 'email',
      subject: 'A site visit this weekend?',
      body: 'Hello {firstName},\n\nOur sample flat is open on Saturday and Sunday. Reply with a time, and I will meet you there.\n\n{owner}\n{company}',
    },
  ],
};

const COST_SHEET: Trigger = {
  id: 'cost-sheet',
  onStageId: 'negotiation',
  action: 'createTask',
  params: { title: 'Send the final cost sheet', dueInDays: 1, recipient: 'owner' },
};

const MISSED_CALL: QuickMessage = {
  id: 'missed-call',
  name: 'Tried to call',
  channel: 'whatsapp',
  subject: null,
  body: 'Hello {firstName}, this is {owner} from {company}. I tried to call you. When is a good time to talk?',
};

export async function addDemoAutomation({ db }: Services, data: WorkspaceData): Promise<void> {
  await db
    .batch()
    .set(sequencesIn(data).doc(WELCOME.id), WELCOME)
    .set(triggersIn(data).doc(COST_SHEET.id), COST_SHEET)
    .update(data.workspace, { quickMessages: [MISSED_CALL] })
    .commit();
}
