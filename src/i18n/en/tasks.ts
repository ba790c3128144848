export const tasks = {
  add: 'Add task',
  editNamed: 'Edit task: {{title}}',
  lists: { mine: 'My tasks', given: 'Given to others' },
  groups: {
    overdue: 'Overdue · {{count, number}}',
    today: 'Today · {{count, number}}',
    upcoming: 'Upcoming · {{count, number}}',
  },
  givenTo: 'For {{name}}',
  doneOn: 'Done · {{day}}',
  justDone: 'Done: {{title}}',
  undo: 'Undo',
  empty: {
    mine: {
      title: 'Nothing to do',
      message: 'Add a task, and you will be reminded when it is due.',
    },
    given: {
      title: 'Nothing is waiting on others',
      message: 'A task that you give to someone shows here until they finish it.',
    },
    lead: { title: 'No tasks yet', message: 'Add what has to be done to move this deal on.' },
  },
  form: {
    addTitle: 'New task',
    editTitle: 'Edit task',
    title: 'Task',
    titleExample: 'Such as Send the cost sheet',
    dueAt: 'Due',
    lead: 'Lead',
    assignee: 'Assign to',
    cannotSeeLead: '{{name}} will see this task, but not its lead.',
    given: 'Task given to {{name}}',
    delete: 'Delete task',
    deleteQuestion: 'Delete this task?',
    deleteWarning: '“{{title}}” and its reminder will be removed for good.',
  },
};
