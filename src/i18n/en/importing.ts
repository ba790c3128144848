import type { Rejection } from '../../../domain/importing/plan';
import type { ImportRefusal } from '../../../domain/importing/refusals';

export const importing = {
  title: 'Import leads',
  pick: {
    title: 'Bring your leads from a file',
    message:
      'A CSV or Excel (.xlsx) file from Facebook, Google Contacts, IndiaMART, another CRM or your own sheet.',
    rules:
      'Each row needs a name, and a phone or an email. Up to {{rows, number}} rows and {{megabytes}} MB.',
    choose: 'Choose a file',
    reading: 'Reading the file…',
    sample: 'Get a sample file',
  },
  map: {
    title: 'Match the columns',
    file_one: '{{name}} · {{count, number}} row',
    file_other: '{{name}} · {{count, number}} rows',
    oneSheet: 'Only the sheet “{{name}}” is read. To import another, save it as a file of its own.',
    columns: 'Columns',
    unnamedColumn: 'Column {{number}}',
    example: 'For example: {{text}}',
    moreFields: 'Show more fields',
    incomplete: 'Choose a column for the name, and one for the phone or the email.',
    defaults: 'Where a row does not say',
    fallbackSource: 'Source of the leads',
    owner: 'Give the leads to',
    automatic: 'Assign automatically',
    checking: 'Checking the rows…',
    otherFile: 'Another file',
    preview: 'Preview',
  },
  preview: {
    title: 'Check and import',
    counts: { created: 'To create', updated: 'To update', skipped: 'To skip', invalid: 'Invalid' },
    unseenLeads: 'Rows that match leads which are not on this phone are found during the import.',
    updateExisting: 'Update existing leads',
    updateDetail:
      'A matching lead takes the row’s values. Empty cells change nothing, and its owner and stage stay.',
    unreadRows_one:
      '{{count, number}} row has a value that cannot be read. It is imported without it, and the text goes into a note.',
    unreadRows_other:
      '{{count, number}} rows have values that cannot be read. They are imported without them, and the text goes into a note.',
    firstRows: 'The first rows',
    laterProblems: 'Problems further down',
    row: 'Row {{number}}',
    unread: '{{label}} “{{text}}” cannot be used, so it goes into a note.',
    longNote: 'The note is cut to {{limit, number}} characters.',
    offline: 'Importing needs a connection. Your choices stay here until you have one.',
    editColumns: 'Edit columns',
    start: 'Import',
    sending: 'Sending and checking for duplicates…',
    saving: 'Saving the leads…',
  },
  summary: {
    title: 'Import finished',
    counts: { created: 'Created', updated: 'Updated', skipped: 'Skipped', invalid: 'Invalid' },
    rejected: 'Rows that were not imported',
    howToFix: 'Share them as a file, fix them in a spreadsheet and import that file.',
    share: 'Share these rows',
    rowHeading: 'Row',
    causeHeading: 'Problem',
    another: 'Import another',
    viewLeads: 'View leads',
  },
  history: {
    title: 'Past imports',
    none: 'Imports of the last {{days}} days show here, and can be undone.',
    counts: '{{created, number}} created, {{updated, number}} updated',
    unfinished: 'Not finished. If it has stopped, import the file again for the rest.',
    undone: 'Undone: {{removed, number}} removed, {{kept, number}} kept',
    undo: 'Undo',
    undoFile: 'Undo {{name}}',
    confirmTitle: 'Undo this import?',
    confirmMessage:
      'The leads that {{name}} created are deleted. Those worked on since are kept, and so are its updates to existing leads.',
    confirm: 'Undo import',
  },
  causes: {
    misaligned: 'More cells than headings. Put a value that has a comma in quotes',
    noName: 'No name',
    longName: 'The name is too long',
    noContact: 'No phone or email',
    badPhone: 'Invalid phone',
    digitsLost: 'Excel dropped digits of the phone. Format the column as text and type it again',
    badEmail: 'Invalid email',
    repeat: 'Same person as an earlier row',
    duplicate: 'A lead already has this phone or email',
  } satisfies Record<Rejection['cause'], string>,
  refusals: {
    tooLarge: 'This file is larger than {{limit}} MB. Split it into smaller files.',
    tooManyRows:
      'This file has {{rows, number}} rows, and the limit is {{limit, number}}. Split it into smaller files.',
    tooManyColumns:
      'This file has more than {{limit, number}} columns. Remove those you do not need.',
    empty: 'This file is empty: it has no rows to import.',
    notTable:
      'This is not a table of leads. It needs a column of names, and one of phones or emails.',
    notUnicode:
      'This file is not UTF-8 or UTF-16 text. If it is a spreadsheet, save it as “CSV UTF-8” or .xlsx.',
    brokenQuotes:
      'Row {{row}} has a quotation mark (") out of place. Remove it, or save the file again from a spreadsheet.',
    workbookAsCsv: 'This is an Excel workbook, not CSV text. Save it as “CSV UTF-8”.',
    oldWorkbook:
      'This is an old Excel file (.xls), or it has a password. Save it as .xlsx or “CSV UTF-8”, with no password.',
    badWorkbook:
      'This file is damaged, or is not an Excel workbook. Save it again as .xlsx or “CSV UTF-8”.',
    workbookTooLarge:
      'This workbook holds too much to read. Copy just the leads into a new one, or save them as “CSV UTF-8”.',
    busy: 'An import is still running in this workspace. Try again in a few minutes.',
    undone: 'This import was undone. Choose the file again to import it afresh.',
    tooOldToUndo: 'An import can be undone only for {{days}} days.',
  } satisfies Record<ImportRefusal, string>,
};
