import { ACTIVITY_LIMITS, newActivity, type Activity } from '../../../domain/model/timeline';
import { partsOf } from '../../../domain/readers/parts';
import { derivedId } from '../core/ids';

type About = Pick<Activity, 'id' | 'leadId' | 'event' | 'at'> & { byMemberId?: string };

/** An automatic entry, and as many more as its text needs. They read in order on a newest-first timeline. */
export function entriesHolding(text: string, about: About): Activity[] {
  const [first = '', ...rest] = partsOf(text, ACTIVITY_LIMITS.summary);
  return [first, ...rest].map((summary, index) =>
    newActivity({
      ...about,
      id: index === 0 ? about.id : derivedId(about.id, index),
      type: 'system',
      summary,
      at: about.at - index,
    }),
  );
}
