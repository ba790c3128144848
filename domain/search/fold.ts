import { withLatinDigits } from '../readers/text';

const NEEDS_FOLDING = /[^\n -~]|['`]/;
const ACCENTS_AND_NUKTAS = /[\u0300-\u036f]|\u093c|\u09bc|\u0a3c|\u0abc/g;
const APOSTROPHES_AND_JOINERS = /['`´‘’ʼ]|\u200c|\u200d/g;
const CHANDRABINDU = /\u0901/g;
const ANUSVARA = '\u0902';

/** Text without the differences that people neither remember nor type. */
export function fold(text: string): string {
  if (!NEEDS_FOLDING.test(text)) return text.toLowerCase();
  return withLatinDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_NUKTAS, '')
    .replace(APOSTROPHES_AND_JOINERS, '')
    .replace(CHANDRABINDU, ANUSVARA);
}

const NUMBER_PUNCTUATION = /[ ()./-]+|,(?=\d)/g;
const BETWEEN_NUMBERS = /[^\d+]+/g;

/** The numbers in folded text, each after a space and with none within: `98765 43210` is one. */
export function numbersIn(folded: string): string {
  return `\n${folded}`.replace(NUMBER_PUNCTUATION, '').replace(BETWEEN_NUMBERS, ' ');
}
