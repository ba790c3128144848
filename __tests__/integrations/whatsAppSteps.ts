import { runSequences, withEnrolledLead } from '../automation/automation';
import { connectNumber, templateStep } from './support';

export const KIRAN = { phone: '+919876543210', city: 'Pune' };

export async function withDueStep(steps = [templateStep()], values = KIRAN) {
  const workspace = await withEnrolledLead(values, steps);
  const number = await connectNumber(workspace.admin);
  return { ...workspace, ...number, sent: async () => (await number.read()).whatsAppSent };
}

export async function withSentStep(steps) {
  const workspace = await withDueStep(steps);
  await runSequences();
  return workspace;
}
