export const notifications = {
  off: {
    message: 'Notifications are off, so reminders show only here on Home.',
    turnOn: 'Turn on',
    tasksDue_one: '{{count, number}} task is due',
    tasksDue_other: '{{count, number}} tasks are due',
  },
  inbox: {
    unread: 'Unread',
    unreadCount: '{{count, number}} unread',
    markAllRead: 'Mark all read',
    onlyLatest: 'These are your latest {{count, number}}.',
    empty: {
      title: 'No notifications yet',
      message: 'New leads, tasks given to you and follow-ups that fall due will show here.',
    },
  },
  settings: {
    title: 'Reminders and alerts',
    saveWhenOnline: 'You are offline. You can save these changes once you have a connection.',
  },
  phone: {
    title: 'On this phone',
    notifications: {
      title: 'Show notifications',
      fine: 'Allowed',
      toFix: 'Off. Reminders show only on Home.',
    },
    exactAlarms: {
      title: 'Exact alarms',
      fine: 'Allowed, so reminders come on time',
      toFix: 'Off. Reminders may come up to an hour late.',
    },
    battery: {
      title: 'Battery use',
      fine: 'Not restricted',
      toFix: 'Battery saving may hold reminders back. Switch it off for DealDori.',
    },
  },
  test: {
    send: 'Send a test reminder',
    onItsWay: 'It is due in {{seconds}} seconds.',
    notAllowed: 'Allow notifications in your phone’s settings first.',
    title: 'Test reminder',
    body: 'Reminders work on this phone.',
  },
  summary: {
    title: 'Daily summary',
    about: 'Counts your overdue follow-ups and tasks, on days when you have some.',
    time: 'Summary time',
  },
  nudges: {
    title: 'Nudges for new enquiries',
    about:
      'If nobody has made contact, the owner is nudged after 15 minutes and their manager after an hour. Outside these hours, your nudges wait.',
    from: 'From',
    until: 'Until',
    allDay: 'With the same time in both, nudges come at any hour.',
  },
  email: { title: 'Also by email', detail: 'New leads and the summary, to {{email}}' },
};
