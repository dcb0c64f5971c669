export const gradebook = {
  title: 'Gradebook',
  shortcutHint: 'See, enter and export all grades',
  emptyMessage:
    'The gradebook has a row for each student and a column for each activity.',
  missing: 'Missing',
  rated: 'Rated',
  unsaved: 'Not saved',
  average: 'Average {{percent}}',
  noAverage: 'No average',
  classAverage: 'Class average',
  scoreFor: 'Score for {{name}}, {{title}}',
  openGrading: 'Open grading',
  undo: 'Undo last change',
  undone: 'Undone for {{name}}: {{title}}',
  cleared: 'Cleared for {{name}}',
  notSaved: 'Not saved for {{name}}. {{error}}',
  keyboardHint:
    'Type a score, or EX to excuse  ·  Enter goes down  ·  Tab goes right  ·  Esc cancels  ·  Delete clears',
  export: {
    action: 'Export',
    title: 'Export grades',
    format: 'Export for',
    formats: {
      spreadsheet: {
        name: 'Spreadsheet',
        hint: 'Scores, averages and feedback, for Excel, Numbers or Google Sheets.',
        fileTitle: 'Grades {{name}}',
      },
      canvas: {
        name: 'Canvas',
        hint: 'In Canvas, open Grades, then Import. A blank here clears the grade there, so check the changes that it shows.',
        fileTitle: 'Canvas {{name}}',
        unmatched:
          'Tap a student to enter their ID. Without one, Canvas tries their e-mail and exact name, then asks you.',
      },
      moodle: {
        name: 'Moodle',
        hint: 'In Moodle, open Grades, then Import. Excused work is blank, and a blank clears the grade there.',
        fileTitle: 'Moodle {{name}}',
        unmatched:
          'Tap a student to complete their details. Until then they are left out, so that Moodle accepts the rest.',
      },
    },
    activities: 'Activities',
    allActivities: 'All activities',
    none: 'None',
    selection: '{{count, number}} of {{total, number}}',
    noActivities: 'Choose at least one activity',
    matchBy: 'Match students by',
    unmatched_one: '{{system}} cannot match {{count, number}} student',
    unmatched_other: '{{system}} cannot match {{count, number}} students',
    omitted: 'Left out',
    keys: {
      externalId: {
        missingKey: 'No student ID',
        duplicateKey: 'Same ID as another student',
        allMatched: 'Every student has an ID of their own.',
      },
      email: {
        missingKey: 'No e-mail',
        duplicateKey: 'Same e-mail as another student',
        allMatched: 'Every student has an e-mail of their own.',
      },
    },
    submit_one: 'Export {{count, number}} student',
    submit_other: 'Export {{count, number}} students',
    headings: {
      average: 'Average (%)',
      score: '{{title}} (out of {{maximum, number}})',
      feedback: '{{title}} (feedback)',
    },
  },
  trials: {
    action: 'Export trials',
    fileTitle: 'Trials {{name}} - {{title}}',
    headings: {
      student: 'Student',
      externalId: 'Student ID',
      goal: 'Goal',
      number: 'Trial',
      date: 'Date',
      met: 'Met (1 = yes)',
      promptLevel: 'Prompt level',
      caption: 'Caption',
    },
  },
};
