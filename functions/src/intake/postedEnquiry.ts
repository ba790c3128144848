import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import { readLeadFields, type FieldProblem } from '../../../domain/leadFields/read';
import type { Language } from '../../../domain/model/member';
import type { Workspace } from '../../../domain/model/workspace';
import { listedEmails } from '../../../domain/readers/email';
import { listedPhones } from '../../../domain/readers/phone';
import { VISITOR_LABELS } from '../../../domain/webForm/webForm';

/** Room for every field filled in Hindi, which form encoding makes nine bytes a letter. */
export const MAX_POST_BYTES = 64 * 1024;
export const MAX_MESSAGE_LENGTH = 2000;

/** What was posted, by field name. */
export type PostedTexts = Partial<Record<string, string>>;

export interface PostProblem {
  field: string;
  cause: FieldProblem['cause'];
}

interface ReadingOptions {
  /** The fields to read. Any other is ignored. */
  names: readonly string[];
  fallbackSource: string;
  /** Of the labels in `answers`. */
  language: Language;
}

const bodySchema = z.record(z.string(), z.unknown()).catch({});

/** Why a request's body will not be read, if it will not. */
export function bodyFault(request: Request): 'tooLarge' | 'wrongType' | undefined {
  if (request.is(['urlencoded', 'json']) === false) return 'wrongType';
  // A request with no body has no `rawBody`.
  return request.rawBody?.length > MAX_POST_BYTES ? 'tooLarge' : undefined;
}

/** Reads a form-encoded or JSON body into an enquiry's `fields` and `answers`. Store nothing that has problems. */
export function readPostedEnquiry(
  body: unknown,
  workspace: Workspace,
  { names, fallbackSource, language }: ReadingOptions,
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

  const labels = VISITOR_LABELS[language];
  const answers = message ? [{ label: labels.message, value: message }] : [];
  // A lead has room for only the first of several.
  const { phone = '', email = '' } = texts;
  if (listedPhones(phone).length > 1) answers.push({ label: labels.phone, value: phone });
  if (listedEmails(email).length > 1) answers.push({ label: labels.email, value: email });

  const lead = readLeadFields(texts, workspace, { fallbackSource });
  const others = lead.problems.filter(({ field }) => !problems.some(each => each.field === field));
  return { texts, fields: lead.fields, answers, problems: [...others, ...problems] };
}

export type PostedEnquiry = ReturnType<typeof readPostedEnquiry>;
