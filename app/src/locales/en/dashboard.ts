export const dashboard = {
  title: 'Dashboard',
  yourClasses: 'Your classes',
  emptyTitle: 'No classes yet',
  emptyMessage:
    'Create a class and add its students. Then you can file what you capture to them.',
  allArchivedTitle: 'All your classes are archived',
  allArchivedMessage:
    'Create a class for the new term, or restore an archived one.',
  archivedClasses: 'Archived classes ({{count, number}})',
  search: 'Search students',
  gradingTitle: 'Awaiting grading',
  waiting: '{{count, number}} waiting',
  dueTitle: 'Due next',
  scheduledTitle: 'Scheduled announcements',
  inClass: 'In {{name}}',
  tomorrow: 'Tomorrow',
  showMore: 'Show {{count, number}} more',
  awaitingGrading: '{{count, number}} to grade',
  inboxCount_one: '{{count, number}} capture to file',
  inboxCount_other: '{{count, number}} captures to file',
};
