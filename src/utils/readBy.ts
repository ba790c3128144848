import { z } from 'zod';
import { tidyText } from '../../domain/readers/text';

/** A form's optional text, as one of `domain/readers` reads it. Blank text is null. */
export function readBy<T>(read: (text: string) => T | null, message: string) {
  return z.string().transform((text, context) => {
    if (tidyText(text) === '') return null;
    const value = read(text);
    if (value === null) context.addIssue(message);
    return value;
  });
}
