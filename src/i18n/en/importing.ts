import type { Rejection } from '../../../domain/importing/plan';
import type { ImportRefusal } from '../../../domain/importing/refusals';

export const importing = {
  title: 'Import leads',
  showMore: 'Show more ({{left, number}})',
  pick: {
    title: 'Bring your leads from a file',
    message:
      'Your own Excel (.xlsx) or CSV sheet, a download from Facebook, IndiaMART or another CRM, or your phone’s contacts, exported as a .vcf file.',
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
    areClients: 'These are existing clients',
    areClientsDetail:
      'They come in as won, and count in no month’s figures unless their row has a date.',
    otherPeople: 'Change people',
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
  sheet: { label: 'Sheet', hint: 'One sheet is imported at a time.', hidden: 'Hidden in Excel' },
  people: {
    title: 'Choose contacts',
    search: 'Search contacts',
    all: 'Tick all {{total, number}}',
    none: 'No contact matches this search.',
    ticked: '{{ticked, number}} of {{total, number}} ticked',
    next: 'Continue',
  },
  spare: {
    title: 'Other columns',
    message: 'These fit no field yet. Tap one to choose where it goes.',
    note: { label: 'Into the note', detail: 'Kept on the lead’s timeline, under its heading.' },
    newField: { label: 'New custom field', detail: 'To search, filter or be reminded by.' },
    leftOut: { label: 'Leave out', detail: 'It is not imported.' },
    typeHints: {
      text: 'Kept exactly as it is written.',
      number: 'Can be filtered by range.',
      date: 'To be reminded of it, open the field in Settings afterwards.',
      choice: 'The column’s values become its choices.',
    },
  },
  dates: {
    title: 'Dates',
    dayFirst: 'Day first',
    monthFirst: 'Month first',
    example: '{{text}} is read as {{day}}.',
    unreadable: '{{text}} cannot be read this way, so it goes into the note.',
    suggestedBy:
      '“{{heading}}” is read month first, because row {{row}} has {{text}}. If that is a typing slip, switch to day first.',
  },
  words: {
    titles: {
      status: 'Statuses in the file',
      stage: 'Stages in the file',
      owner: 'Owners in the file',
      source: 'Sources in the file',
    },
    rows_one: '{{count, number}} row',
    rows_other: '{{count, number}} rows',
    question: 'What does “{{word}}” mean?',
    stage: 'Stage: {{name}}',
    status: 'Status: {{name}}',
    newSource: 'New source',
  },
  preview: {
    title: 'Check and import',
    counts: { created: 'To create', updated: 'To update', skipped: 'To skip', invalid: 'Invalid' },
    unseenLeads: 'Rows that match leads which are not on this phone are found during the import.',
    openValue: 'This adds {{amount}} to your open pipeline.',
    differing_one:
      '{{count, number}} skipped row differs from the lead it matches. To lose nothing, choose “Keep them”.',
    differing_other:
      '{{count, number}} skipped rows differ from the leads they match. To lose nothing, choose “Keep them”.',
    matches: 'Rows with a known phone or email',
    onMatch: {
      skip: { label: 'Skip them', detail: 'The lead that is there stays as it is.' },
      update: {
        label: 'Update existing leads',
        detail:
          'The lead takes the row’s values. Empty cells change nothing, and its owner and stage stay.',
      },
      keep: {
        label: 'Keep them',
        detail:
          'The same name becomes another deal, and another name a person who shares the phone. Only an identical row is skipped.',
      },
    },
    unreadRows_one:
      '{{count, number}} row has a value that cannot be read. It is imported without it, and the text goes into a note.',
    unreadRows_other:
      '{{count, number}} rows have values that cannot be read. They are imported without them, and the text goes into a note.',
    firstRows: 'The first rows',
    laterProblems: 'Problems further down',
    row: 'Row {{number}}',
    unread: '{{label}} “{{text}}” cannot be used, so it goes into a note.',
    note: 'Note: {{text}}',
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
    kept: 'Matching rows that were kept',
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
  keptAs: {
    deal: 'Another deal of the same person',
    person: 'Shares a phone or email with another lead',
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
    identical: 'The same as an earlier row',
    unchanged: 'Its lead already has all of this',
    duplicate: 'A lead already has this phone or email',
  } satisfies Record<Rejection['cause'], string>,
  refusals: {
    tooLarge:
      'This file is larger than {{limit}} MB. Save a sheet as “CSV UTF-8”, which drops its formatting, or split it. Export contacts without their photos, or fewer at a time.',
    tooManyRows:
      'This file has {{rows, number}} rows, and the limit is {{limit, number}}. Split it into smaller files.',
    tooManyColumns:
      'This file has more than {{limit, number}} columns. Remove those you do not need.',
    tooMuchText:
      'This file holds too much text to import at once. Shorten its headings, or split it into smaller files.',
    empty: 'This file is empty: it has no rows to import.',
    notTable:
      'This is not a table of leads. It needs a column of names, and one of phones or emails.',
    notUnicode:
      'This file is not UTF-8 or UTF-16 text. If it is a spreadsheet, save it as “CSV UTF-8” or .xlsx.',
    brokenQuotes:
      'Row {{row}} has a quotation mark (") out of place. Remove it, or save the file again from a spreadsheet.',
    webPage:
      'This is a web page, whatever its name says. Open it in Excel or Google Sheets, and save it as .xlsx or “CSV UTF-8”.',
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
