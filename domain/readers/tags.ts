import { LEAD_LIMITS } from '../leadFields/schema';
import { tidyText } from './text';

/** Tags from a comma-separated list, or null if there are too many or one is too long. */
export function readTags(text: string): string[] | null {
  const tags = [...new Set(text.split(',').map(tidyText).filter(Boolean))];
  const fits = tags.length <= LEAD_LIMITS.tags && tags.every(tag => tag.length <= LEAD_LIMITS.tag);
  return fits ? tags : null;
}
