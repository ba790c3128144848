export const exporting = {
  title: 'Export leads',
  which: 'Which leads',
  scopes: { filtered: 'As filtered', all: 'All leads', carried: 'All on this phone' },
  fileScopes: { filtered: 'filtered leads', all: 'leads' },
  format: 'File type',
  formats: {
    xlsx: { title: 'Excel (.xlsx)', detail: 'Amounts and dates are ready to sort and add up.' },
    csv: { title: 'CSV', detail: 'Plain text that other apps and CRMs can import.' },
    sheets: { title: 'Google Sheets', detail: 'A new spreadsheet in your own Google Drive.' },
  },
  contents: 'The file has each lead’s fields, custom ones too, and can be imported again.',
  history: {
    title: 'Include notes and history',
    detail: 'Every note, call, stage change and task, in a column of its own.',
    offline: 'Notes and history need a connection. Switch them off to export the leads now.',
    fetching: 'Fetching history: {{done, number}} of {{total, number}}…',
    heading: 'History',
    openTask: 'Open task',
    doneTask: 'Finished task',
  },
  switchedOff: {
    title: 'Export is switched off',
    message: 'An Admin has switched it off for Agents. Ask them for the file you need.',
  },
  downloading: 'Waiting for all your leads to reach this phone…',
  downloadOffline:
    'Some leads have not reached this phone yet. Go online, so that the file can have them all.',
  writing: 'Writing {{done, number}} of {{total, number}}…',
  start_one: 'Export {{count, number}} lead',
  start_other: 'Export {{count, number}} leads',
  empty: { title: 'No leads to export', message: 'Add or import some leads first.' },
};
