export const dashboard = {
  title: 'Dashboard',
  yourClasses: 'Your classes',
  emptyTitle: 'No classes yet',
  emptyMessage:
    'Create one and add your students. Then capture what you notice.',
  firstSteps: {
    progress: 'Step {{number, number}} of {{total, number}}',
    students: {
      title: 'Add your students',
      message: 'Type their names or import a list. First names are enough.',
      action: 'Add students',
    },
    capture: {
      title: 'Capture something you notice',
      message:
        'Take a photo, record video or audio, or write a note. It works with no signal.',
      action: 'Open the camera',
    },
    file: {
      title: 'File it to a student',
      message:
        'Tap the name of everyone it is about. It is then kept on their profiles.',
      action: 'Choose students',
    },
  },
  todayTitle: 'Today’s evidence',
  filedCount_one: '{{count, number}} filed',
  filedCount_other: '{{count, number}} filed',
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
};
