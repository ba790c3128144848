import type { LostReason } from '../../../domain/leads/lostReasons';

export const pipeline = {
  lost: {
    title: 'Why was it lost?',
    other: 'Another reason',
    save: 'Save reason',
    skip: 'Skip the reason',
    reasons: {
      price: 'Price too high',
      competitor: 'Chose a competitor',
      noResponse: 'Stopped responding',
      notInterested: 'Not interested',
      timing: 'Not the right time',
      notQualified: 'Not a good fit',
    } satisfies Record<LostReason, string>,
  },
};
