import type { MergeBar } from '../../../domain/people/merge';

export const people = {
  note: 'Note',
  newDeal: 'New deal',
  newDealFor: 'New deal for this person',
  dealAdded: 'Deal added',
  dealOf: 'Deal of {{day}}',
  otherDeals: 'Other deals',
  won: '{{count, number}} won in all',
  samePhone: 'Same phone',
  sameCompany: 'Also at {{company}}',
  showMore: 'Show {{count}} more',
  waiting: {
    title: 'Got in touch',
    end: 'Mark answered',
    ended: 'Taken off the waiting list',
  },
  offer: {
    adding: 'Given in an enquiry, or on a merged lead.',
    replacing: 'Given in an enquiry, or on a merged lead. It would replace {{replaced}}.',
    add: 'Add to lead',
    replace: 'Replace',
    dismiss: 'Dismiss',
    note: '{{label}} was {{replaced}}',
  },
  merge: {
    action: 'Merge with another lead',
    title: 'Merge with',
    search: 'Find the other lead',
    likely: 'These have the same phone, email or name.',
    noneLikely: 'No lead looks like this one',
    noneFound: 'No lead matches',
    searchHint: 'Search for the other lead by its name or phone.',
    which: 'Which lead do you keep?',
    effect:
      'It keeps its owner and stage, and takes the other’s timeline and tasks. Its blanks are filled, and differing values go on its timeline. This cannot be undone.',
    confirm: 'Merge into one lead',
    link: 'Keep both, as one person’s deals',
    linked: 'They are now one person’s deals',
    offline: 'This needs a connection.',
    pending: 'Waiting for your changes to these leads to sync.',
  },
  refusals: {
    winWouldBeLost: 'The other deal’s win would be lost. Keep that lead instead.',
    earlierWinWouldBeLost:
      'The other deal was won in an earlier month, whose figures would change. Keep that lead, or keep both.',
  } satisfies Record<MergeBar, string>,
};
