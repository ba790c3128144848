export const pocket = {
  exactAlarms: {
    title: 'Get reminders on time',
    message:
      'Your phone may hold a reminder back for up to an hour. To stop that, switch on “Alarms and reminders” for DealDori.',
    allow: 'Open settings',
    notNow: 'Not now',
    banner: 'Reminders may come late. Allow alarms to get them on time.',
  },
  damage: {
    title: 'Some data could not be read',
    queue: 'Some changes that you had not sent yet were damaged on this phone, and are lost.',
    subjects: 'Check these, and enter again what is missing: {{names}}.',
    conflictNotes: 'Your “changed elsewhere” notes were damaged, and are lost.',
    kept: 'What only this phone keeps, such as saved filters or a round under way, has been reset.',
    copy: 'Part of what this phone had downloaded was damaged. It downloads again by itself.',
    rest: 'Everything else is as you left it.',
    carryOn: 'Carry on',
  },
};
