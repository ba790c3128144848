import { LEAD_STATUSES, type LeadStatus } from '../leadFields/schema';
import type { Stage } from '../model/workspace';
import { readStatus } from '../readers/standing';
import { filledText, sameText } from '../readers/text';
import { WORD_FIELDS, type WordField, type WordMatch } from './choices';
import type { Destination } from './fields';
import type { RowTexts } from './rowTexts';
import { Vocabulary } from './words';

/** What a row's words for status, stage, owner and source come to. */
export interface ReadWords {
  status: LeadStatus | undefined;
  stage: Stage | undefined;
  ownerId: string | undefined;
  source: string | undefined;
  /** The fields whose words would be lost without a note. */
  unused: WordField[];
  /** Those of them that nobody has given a meaning. */
  unknown: WordField[];
}

export function createWordsReader(destination: Destination, matches: readonly WordMatch[]) {
  const vocabulary = new Vocabulary(destination, matches);
  // A large file repeats a few words, so each set of them is worked out once.
  const known = new Map<string, ReadWords>();
  return (texts: RowTexts): ReadWords => {
    const key = WORD_FIELDS.map(field => texts[field]).join('\0');
    const words = known.get(key) ?? readWords(texts, vocabulary, destination);
    known.set(key, words);
    return words;
  };
}

function readWords(
  texts: RowTexts,
  vocabulary: Vocabulary,
  { stages, owners }: Destination,
): ReadWords {
  const wordIn = (field: WordField) => filledText(texts[field] ?? '');
  const said = WORD_FIELDS.filter(wordIn);

  /** A word in the status column can mean a stage, and the other way round. A field's own column wins. */
  function valueOf(field: WordField) {
    const meanings = [field, ...said]
      .filter(wordIn)
      .map(column => vocabulary.meaningOf(column, wordIn(column)));
    return meanings.find(meaning => meaning?.field === field)?.value;
  }

  const [stageId, ownerId, meantStatus] = [valueOf('stage'), valueOf('owner'), valueOf('status')];
  const stage = stages.find(({ id }) => id === stageId);
  const meaningOfStatus = vocabulary.meaningOf('status', wordIn('status'));
  const saysLost = stages.some(({ id, kind }) => kind === 'lost' && id === meaningOfStatus?.value);
  const status = saysLost ? 'lost' : LEAD_STATUSES.find(each => each === meantStatus);
  const values = {
    status,
    stage,
    ownerId: owners.find(({ id }) => id === ownerId)?.id,
    source: valueOf('source'),
  };

  /** "Booked" and "Not interested" say more than the stage that they lead to. */
  function shows(word: string) {
    const isOverruled = stage?.kind === (status === 'lost' ? 'won' : 'lost');
    return sameText(word, stage?.name ?? '') || (readStatus(word) === status && !isOverruled);
  }
  const isUsed = {
    status: shows(wordIn('status')),
    stage: shows(wordIn('stage')),
    owner: values.ownerId !== undefined,
    source: values.source !== undefined,
  };
  return {
    ...values,
    unused: said.filter(field => !isUsed[field]),
    unknown: said.filter(field => vocabulary.isUnknown(field, wordIn(field))),
  };
}
