export const copies = {
  copyActivity: 'Copy to other classes',
  copy: 'Copy activity',
  copyHint:
    'Each copy has the same description, points and matrix, and the due date if it is still ahead. Grades and evidence are not copied.',
  hasSameTitle: 'Already has an activity with this title',
  copied_one: 'Copied to {{count, number}} class',
  copied_other: 'Copied to {{count, number}} classes',
  noClassesTitle: 'No other classes',
  noClassesMessage: 'Create another class, then copy this activity to it.',
  rollOver: 'Roll into a new term',
  newTerm: 'New term',
  previousTerm: 'Until now: {{term}}',
  keepStudents_one: 'Bring the student along',
  keepStudents_other: 'Bring the {{count, number}} students along',
  keepStudentsHint: 'Turn this off for a new group',
  archivePrevious: 'Archive the old class',
  archivePreviousHint: 'It leaves the Dashboard and keeps its records',
  rolloverContent: 'Copies {{modules}} and {{activities}}',
  rolloverHint:
    'Grades, evidence, announcements and past due dates stay with the old class.',
  startTerm: 'Start new term',
  rolledOver: '{{name}} is ready for the new term',
};
