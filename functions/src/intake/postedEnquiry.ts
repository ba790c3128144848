import type { Request } from 'firebase-functions/https';
import type { FieldLine } from '../../../domain/leadFields/describe';
import type { FieldProblem } from '../../../domain/leadFields/read';
import type { Language } from '../../../domain/model/member';
import type { Workspace } from '../../../domain/model/workspace';
import { isTooIntricate } from '../../../domain/portals/postedLines';
import { readAnswers, type AnswerOptions } from '../../../domain/portals/readAnswers';
import { offeredFields } from '../../../domain/webForm/webForm';

/** Room for every field filled in Hindi, which form encoding makes nine bytes a letter. */
const MAX_POST_BYTES = 64 * 1024;

/** What was posted, by field name. */
export type PostedTexts = Partial<Record<string, string>>;

export type PostProblem = Pick<FieldProblem, 'field' | 'cause'>;

/** Why a request's body will not be read, if it will not. */
export function bodyFault(request: Request): 'tooLarge' | 'wrongType' | undefined {
  // A request with no body has no `rawBody`.
  const bytes = request.rawBody?.length ?? 0;
  if (bytes > 0 && !request.is(['urlencoded', 'json'])) return 'wrongType';
  return bytes > MAX_POST_BYTES || isTooIntricate(request.body) ? 'tooLarge' : undefined;
}

/** Reads a post into an enquiry's `fields` and `answers`. Our own names for fields are worded in `language`. */
export function readPostedEnquiry(
  lines: readonly FieldLine[],
  workspace: Workspace,
  { language, ...options }: AnswerOptions & { language: Language },
) {
  const read = readAnswers(lines, workspace, options);
  const labels = new Map(offeredFields(workspace, language).map(each => [each.name, each.label]));
  const answers = read.answers.map(line => ({
    ...line,
    label: labels.get(line.label) ?? line.label,
  }));
  return { ...read, answers };
}

export type PostedEnquiry = ReturnType<typeof readPostedEnquiry>;
