import { replaceFormToken, saveWebForm } from '../../../domain/webForm/calls';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { replaceToken, saveForm } from './forms';
import { serveForm } from './serveForm';

export const webForm: Feature = {
  calls: [
    forMember(saveWebForm, ['admin'], (_, { data }, settings) => saveForm(data, settings)),
    forMember(replaceFormToken, ['admin'], (_, { data }) => replaceToken(data)),
  ],
  routes: { form: serveForm },
};
