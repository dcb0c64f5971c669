export const dashboard = {
  title: 'Dashboard',
  yourClasses: 'Your classes',
  emptyTitle: 'No classes yet',
  emptyMessage:
    'Create a class and add its students. Then you can file what you capture to them.',
  awaitingGrading: '{{count, number}} to grade',
  inboxCount_one: '{{count, number}} capture to file',
  inboxCount_other: '{{count, number}} captures to file',
};
