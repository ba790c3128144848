export const occasions = {
  title: 'Coming up',
  count_one: '{{count, number}} date',
  count_other: '{{count, number}} dates',
  ahead: '{{day}}, in {{count}} days',
  missed: '{{day}}, {{count}} days ago',
  deals: '{{count}} deals',
  doneForYear: 'Done for this year',
  viewAll: 'View all {{count, number}}',
  none: 'Nothing is coming up',
  noneHint: 'Renewals and birthdays appear here as their days come near.',
};
