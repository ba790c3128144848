import { z } from 'zod';
import { callsOf } from '../call';
import { formSettingsSchema, type WebForm } from './webForm';

const call = callsOf('webForm');

/** The first save makes the form and its token. */
export const saveWebForm = call('save', formSettingsSchema).returning<WebForm>();

export const replaceFormToken = call('replaceToken', z.null()).returning<WebForm>();

export type WebFormRefusal = 'tooFewFields' | 'fieldGone' | 'sourceGone' | 'noForm';
