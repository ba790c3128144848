import type { Step } from '../../../domain/sequences/sequence';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import type { Channel, ClaimedStep, StepResult } from './channel';
import { sendByEmail } from './emailChannel';

const CHANNELS: Record<Step['channel'], Channel> = {
  email: sendByEmail,
  whatsapp: async () => ({ kind: 'skipped', event: 'stepSkippedNoWhatsApp' }),
};

export async function sendStep(
  services: Services,
  data: WorkspaceData,
  { address, ...claimed }: ClaimedStep,
): Promise<StepResult> {
  if (address === null) return { kind: 'skipped', event: 'stepSkippedNoAddress' };
  return CHANNELS[claimed.step.channel](services, data, { ...claimed, address });
}
