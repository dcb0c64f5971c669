export const studentDeletion = {
  title: 'Delete student',
  summaryTitle: 'Deleted with {{name}}',
  counts: {
    goals: 'Goals',
    grades: 'Grades',
    filings: 'Filings and trials',
    evidence: 'Evidence filed to nobody else',
    deletedItems: 'In Recently deleted',
  },
  unenrolHint:
    'Only leaving a class? Take them out of it instead, and all of this is kept.',
  scanning: 'Checking notes and captions for this name…',
  sections: {
    groupEvidence: {
      title: 'Group evidence',
      hint: 'It stays with the other students unless you select it.',
      option: 'Delete for everyone',
    },
    formerEvidence: {
      title: 'Evidence whose filing you deleted',
      hint: 'It stays where it is unless you select it.',
      option: 'Delete this evidence',
    },
    note: {
      title: 'Notes that mention the name',
      hint: 'Each stays as it is unless you edit or select it.',
      option: 'Delete this evidence',
    },
    caption: {
      title: 'Captions that mention the name',
      hint: 'Each stays as it is unless you edit or select it.',
      option: 'Clear this caption',
    },
  },
  filedTo: 'Filed to {{names}}',
  unfiled: 'In your Inbox',
  itemAction: '{{action}}: {{item}}',
  confirmTitle: 'Delete {{name}}?',
  evidenceDeleted_one: '{{count, number}} selected item is deleted too.',
  evidenceDeleted_other: '{{count, number}} selected items are deleted too.',
  otherFilingsLost_one: 'Another student loses {{count, number}} filing.',
  otherFilingsLost_other: 'Other students lose {{count, number}} filings.',
  captionsCleared_one: '{{count, number}} caption is cleared.',
  captionsCleared_other: '{{count, number}} captions are cleared.',
  warning:
    'Their data is erased at once, and does not go to Recently deleted. This cannot be undone.',
  deleted: '{{name}} deleted',
};
