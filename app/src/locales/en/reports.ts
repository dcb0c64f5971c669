export const reports = {
  create: 'Create report',
  title: 'Report',
  fileTitle: '{{name}} report',
  period: 'Period',
  periods: {
    week: '7 days',
    month: '1 month',
    quarter: '3 months',
    year: '1 year',
  },
  chooseDates: 'Choose dates',
  reversedPeriod: 'The last day cannot be before the first',
  summary: 'Summary',
  addSummary: 'Write a summary',
  summaryPurpose: 'Printed on the first page',
  summaryPlaceholder: 'What is going well, and what comes next?',
  summaryHint: 'It goes into this report only. Noticebook does not keep it.',
  contents: 'Include',
  goals: 'Goals and charts ({{total, number}})',
  marks: 'Grades and feedback ({{total, number}})',
  evidence: 'Evidence',
  evidenceHint: 'Select what to print. Check each picture for other students.',
  selection:
    'Evidence selected: {{selectedCount, number}} of {{evidenceCount, number}}',
  noEvidence: 'There is no evidence to choose from. Try a longer period.',
  noPicture: 'No picture',
  unavailablePictures_one:
    '{{count, number}} selected picture is not on this device. Only its text will be printed.',
  unavailablePictures_other:
    '{{count, number}} selected pictures are not on this device. Only their text will be printed.',
  unreadablePictures_one: '{{count, number}} picture could not be added',
  unreadablePictures_other: '{{count, number}} pictures could not be added',
  unreadableMessage:
    'Where a picture is missing, the report shows only its date and text.',
  tooManyPictures:
    'A report holds up to {{limit, number}} pictures. Deselect {{excessCount, number}} to continue.',
  share: 'Share PDF',
  print: 'Print or save as PDF',
  privacy: {
    title: 'Privacy',
    leftOut: 'These are left out unless you select them.',
    nothingLeftOut:
      'Nothing is left out: there are no private notes, shared evidence or names of other students.',
    notes: 'Your private notes',
    notesReason: 'From the profile, written for you alone.',
    shared: 'Evidence shared with other students ({{total, number}})',
    sharedReason: 'It may show or describe them.',
    mentions: 'Text that names another student ({{total, number}})',
    mentionsReason:
      'It may reveal something about them, and so may its photo or recording.',
    mentionsTitle: 'Text that names another student',
    readMentions: 'Read the text',
  },
  export: {
    section: 'Your data',
    title: 'Export everything',
    workspace: 'All classes and students',
    workspaceWarningTitle: 'Not for families',
    workspaceWarning:
      'This file holds every student’s work and your private notes, and has no password. Store it where your school keeps student records. For one student, export from their profile.',
    contents: 'In the ZIP file',
    parts: {
      index: {
        title: 'Goals, grades and evidence',
        description: 'Open index.html in any browser',
      },
      media: {
        title: 'Photos, video and audio',
        description: 'Each as its own file',
      },
      records: { title: 'Records', description: 'As JSON, for other systems' },
    },
    needsConnection:
      'Your school’s server makes this file. Connect to download it.',
    unsentWork:
      'Some work on this device has not reached the server yet, and may be missing from the file.',
    download: 'Download ZIP',
    progress: '{{percent}} downloaded. Keep this screen open.',
    started: 'Download started',
    failed: 'The download did not finish',
  },
};
