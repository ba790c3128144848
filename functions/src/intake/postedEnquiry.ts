import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import type { Workspace } from '../../../domain/model/workspace';
import { readLeadFields, type FieldProblem } from '../../../domain/readers/leadFields';

/** Room for every field filled in Hindi, which form encoding makes nine bytes a letter. */
export const MAX_POST_BYTES = 64 * 1024;
export const MAX_MESSAGE_LENGTH = 2000;

/** What was posted, by field name. */
export type PostedTexts = Partial<Record<string, string>>;

export interface PostProblem {
  field: string;
  cause: FieldProblem['cause'];
}

const bodySchema = z.record(z.string(), z.unknown()).catch({});

/** Why a request's body will not be read, if it will not. */
export function bodyFault(request: Request): 'tooLarge' | 'wrongType' | undefined {
  const type = request.is(['urlencoded', 'json']);
  if (type === false) return 'wrongType';
  return type && request.rawBody?.length > MAX_POST_BYTES ? 'tooLarge' : undefined;
}

/** Reads the named fields of a form-encoded or JSON body, and ignores the rest. Store nothing that has problems. */
export function readPostedEnquiry(
  body: unknown,
  names: readonly string[],
  workspace: Workspace,
  fallbackSource: string,
) {
  const texts: PostedTexts = {};
  const problems: PostProblem[] = [];
  for (const [name, value] of Object.entries(bodySchema.parse(body))) {
    if (!names.includes(name) || value === null) continue;
    if (typeof value === 'object') problems.push({ field: name, cause: 'invalid' });
    else texts[name] = String(value);
  }

  // A browser counts a line break as one character, and then posts two.
  const message = (texts.message ?? '').replaceAll('\r\n', '\n').trim();
  if (message.length > MAX_MESSAGE_LENGTH) problems.push({ field: 'message', cause: 'tooLong' });

  const lead = readLeadFields(texts, workspace, { fallbackSource });
  const others = lead.problems.filter(({ field }) => !problems.some(each => each.field === field));
  return { texts, fields: lead.fields, message, problems: [...others, ...problems] };
}
