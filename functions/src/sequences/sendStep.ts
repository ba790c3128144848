import type { Step } from '../../../domain/sequences/sequence';
import type { WorkspaceData } from '../core/workspaceData';
import { sendByWhatsApp } from '../integrations/whatsapp/channel';
import { userIdsOf } from '../integrations/whatsapp/people';
import type { Services } from '../services';
import type { Channel, ClaimedStep, StepResult } from './channel';
import { sendByEmail } from './emailChannel';

const CHANNELS: Record<Step['channel'], Channel> = {
  email: sendByEmail,
  whatsapp: sendByWhatsApp,
};

export async function sendStep(
  services: Services,
  data: WorkspaceData,
  claimed: ClaimedStep,
): Promise<StepResult> {
  const { step, lead } = claimed;
  const address =
    claimed.address ?? (step.channel === 'whatsapp' ? (await userIdsOf(data, lead.id))[0] : null);
  if (!address) return { kind: 'skipped', event: 'stepSkippedNoAddress' };
  return CHANNELS[step.channel](services, data, { ...claimed, address });
}
