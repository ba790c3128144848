export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  offline: 'Offline',
  stalled: 'No reply from the server',
  connecting: 'Opening your workspace…',
  fetchingLeads: 'Downloading your leads…',
  downloaded: 'Only {{received, number}} of {{total, number}} leads downloaded so far',
  waitingCount_one: '{{count, number}} change waiting',
  waitingCount_other: '{{count, number}} changes waiting',
  refusedCount_one: '{{count, number}} change was not saved',
  refusedCount_other: '{{count, number}} changes were not saved',
  conflictCount_one: '{{count, number}} item was changed elsewhere',
  conflictCount_other: '{{count, number}} items were changed elsewhere',
  conditions: {
    offline: {
      title: 'You are offline',
      detail:
        'Keep working. Your changes are kept on this phone, and sent when you are back online.',
    },
    stalled: {
      title: 'No reply from the server',
      detail: 'Your changes are kept on this phone, and we keep trying.',
    },
    working: { title: 'Syncing…', detail: 'You can keep working meanwhile.' },
    current: { title: 'Up to date', detail: 'No changes are waiting to be sent.' },
  },
  ops: {
    createLead: 'New lead',
    editLead: 'Lead edit',
    moveLead: 'Stage move',
    reassignLead: 'New owner',
    deleteLead: 'Lead deletion',
    logActivity: 'Activity',
    editActivity: 'Activity details',
    createTask: 'New task',
    editTask: 'Task change',
    deleteTask: 'Task deletion',
  },
  fields: {
    summary: 'Note',
    outcome: 'Outcome',
    durationMin: 'Minutes',
    title: 'Task',
    dueAt: 'Due',
    done: 'Done',
    other: 'Detail',
  },
  notSaved: '{{what}} not saved',
  discard: {
    title: 'Discard this change?',
    change: 'It is only on this phone, and cannot be brought back.',
    lead: 'This lead, and all that you did on it, is only on this phone and cannot be brought back.',
  },
  conflict: {
    title: 'Changed elsewhere',
    kept: 'Kept: {{value}}',
    yours: 'Yours: {{value}}',
    dismiss: 'Got it',
  },
  signOut: {
    action: 'Sign out',
    anyway: 'Sign out anyway',
    title: 'Sign out?',
    message: 'Your leads will be removed from this phone. They stay safe on the server.',
    unsent_one:
      '{{count, number}} change has not reached the server. It will be lost if you sign out now.',
    unsent_other:
      '{{count, number}} changes have not reached the server. They will be lost if you sign out now.',
  },
  unreadable: {
    title: 'Your leads could not be read from this phone',
    message:
      'Nothing has been erased. Try again, or download your leads afresh. Unsent changes are kept either way.',
    downloadAgain: 'Download afresh',
  },
  scope: {
    title: 'Leads on this phone',
    explanation:
      'A phone carries up to {{limit, number}} leads. Choose whose to carry. You can switch at any time.',
    everyone: 'Everyone',
    total: '{{total, number}} of at most {{limit, number}} leads',
    tooMany: '{{total, number}} leads is more than {{limit, number}}. Choose fewer people.',
    carry: 'Carry these leads',
    note: 'Only the leads of {{names}}',
    namesAndOthers_one: '{{names}} and {{count, number}} other',
    namesAndOthers_other: '{{names}} and {{count, number}} others',
  },
};
