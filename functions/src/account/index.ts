import { createWorkspace } from '../../../domain/account/calls';
import type { Feature } from '../core/feature';
import { forUser } from '../core/handlers';
import { foundWorkspace } from './foundWorkspace';

export const account: Feature = {
  calls: [forUser(createWorkspace, foundWorkspace)],
};
