import type { LostReason } from '../../../domain/leads/lostReasons';

export const pipeline = {
  boardView: 'Board view',
  listView: 'List view',
  boardHint: 'Hold a card to drag it',
  listHint: 'Tap a stage to fold it',
  openValue: '{{value}} in open deals',
  everyone: 'Everyone',
  moveLead: 'Move {{name}}',
  contactLead: 'Call or message {{name}}',
  moved: '{{name}} moved to {{stage}}',
  quiet: 'No contact for {{days, number}} days',
  emptyStage: 'No leads here',
  addHere: 'Add one',
  empty: {
    title: 'No deals yet',
    add: 'Add the first',
    message: 'Add a lead, then move it from stage to stage until it is won.',
  },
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
