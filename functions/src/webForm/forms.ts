import type { Firestore } from 'firebase-admin/firestore';
import type { Workspace } from '../../../domain/model/workspace';
import { refusalsOf } from '../../../domain/refusal';
import type { WebFormRefusal } from '../../../domain/webForm/calls';
import {
  asksEnough,
  namedFields,
  WEB_FORM_ID,
  type FormSettings,
  type WebForm,
} from '../../../domain/webForm/webForm';
import { readOne, recordsIn } from '../core/records';
import { issueToken, workspaceOfToken } from '../core/tokens';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';

const TOKEN_PURPOSE = 'webForm';

const refuse = refusalsOf<WebFormRefusal>('webForm');

export interface LiveForm {
  data: WorkspaceData;
  workspace: Workspace;
  form: WebForm;
}

export function formOf(data: WorkspaceData) {
  return recordsIn<WebForm>(data.workspace, 'webForms').doc(WEB_FORM_ID);
}

export async function findForm(db: Firestore, token: string): Promise<LiveForm | undefined> {
  const data = await workspaceOfToken(db, TOKEN_PURPOSE, token);
  if (!data) return undefined;
  const [workspace, form] = await Promise.all([readOne(data.workspace), readOne(formOf(data))]);
  return workspace && form && { data, workspace, form };
}

export async function saveForm(data: WorkspaceData, settings: FormSettings): Promise<WebForm> {
  const workspace = await readWorkspace(data);
  const fields = namedFields(settings.fields, workspace, settings.language).map(({ name }) => name);
  if (settings.fields.some(name => !fields.includes(name))) throw refuse('fieldGone');
  if (!asksEnough(fields)) throw refuse('tooFewFields');
  if (!workspace.sources.includes(settings.defaultSource)) throw refuse('sourceGone');

  return data.db.runTransaction(async transaction => {
    const before = (await transaction.get(formOf(data))).data();
    const token = before?.token ?? (await issueToken(transaction, data, TOKEN_PURPOSE));
    const form = { ...settings, fields, id: WEB_FORM_ID, token };
    transaction.set(formOf(data), form);
    return form;
  });
}

export function replaceToken(data: WorkspaceData): Promise<WebForm> {
  return data.db.runTransaction(async transaction => {
    const before = (await transaction.get(formOf(data))).data();
    if (!before) throw refuse('noForm');
    const form = { ...before, token: await issueToken(transaction, data, TOKEN_PURPOSE) };
    transaction.set(formOf(data), form);
    return form;
  });
}
