export const rosters = {
  title: 'Import students',
  importClasses: 'Import classes',
  importClassesHint:
    'A list of students with a Class column creates all your classes at once.',
  classNameHint: 'For the students who have no class in the list.',
  nameClassFirst: 'Name the class first',
  open: 'Import a list',
  openShort: 'Import',
  saveAndImport: 'Save and import a list',
  fileTitle: 'From a file',
  fileMessage:
    'An Excel (.xlsx), CSV or TSV file, such as an export from your school’s system, Google Classroom, Canvas or Moodle.',
  fileOffline:
    'Reading a file needs a connection. You can paste a list without one.',
  chooseFile: 'Choose a file',
  pasteLabel: 'Or paste a list',
  pastePlaceholder: 'Maya Patel\nJones, Leo',
  pasteClassesPlaceholder: 'Name, Class\nMaya Patel, 7A\nLeo Jones, 8B',
  pasteHint: 'One student on each line, or cells copied from a spreadsheet.',
  privacy:
    'You check the list before anything is saved. Only names, IDs, e-mail addresses and classes are kept.',
  preview: 'Preview',
  previewTitle: 'Check the list',
  pastedList: 'Pasted list',
  sheet: 'Sheet',
  columns: 'Columns',
  changeColumns: 'Change columns',
  columnsHint: 'Columns that you do not choose here are never saved.',
  columnNumber: 'Column {{number}}',
  noColumn: 'Not imported',
  nameColumns: 'Names are in',
  oneColumn: 'One column',
  separateColumns: 'Separate columns',
  fields: {
    fullName: 'Name',
    firstName: 'First name',
    lastName: 'Last name',
    secondLastName: 'Second last name',
    externalId: 'Student ID',
    email: 'E-mail',
    className: 'Class',
  },
  example: 'Row {{row}} reads as',
  swapNames: 'Swap names',
  nameOrder: 'Name order',
  nameOrders: {
    automatic: 'Automatic',
    firstLast: 'First name first',
    lastFirst: 'Last name first',
    twoLastNamesFirst: 'Two last names first',
  },
  nameOrderExamples: {
    automatic: '“Maya Patel” or “Patel, Maya”',
    firstLast: '“Maya Patel” or “Maya, Patel”',
    lastFirst: '“Patel Maya” or “Patel, Maya”',
    twoLastNamesFirst: '“García López Ana”',
  },
  ambiguityTitle: 'Check the columns first',
  ambiguities: {
    noHeadings:
      'Row {{row}} has no headings that Noticebook knows, so the columns below are a guess.',
    noNameColumn:
      'The headings in row {{row}} do not say where the first and last names are.',
    duplicateColumns: 'Row {{row}} has more than one column for “{{text}}”.',
    guardianEmail:
      '“{{text}}” in row {{row}} may be a parent’s address, so it is left out.',
  },
  confirmColumns: 'Looks right',
  destination: 'Where students go',
  destinations: {
    currentClass: 'This class',
    listedClasses: 'Their own classes',
  },
  classes: 'Classes to import',
  allClasses: 'All {{count, number}} classes',
  noClasses: 'None',
  newClasses_one: 'Creates {{count, number}} class: {{names}}',
  newClasses_other: 'Creates {{count, number}} classes: {{names}}',
  show: 'Show',
  all: 'All',
  groups: {
    problem: 'Problems',
    question: 'Questions',
    new: 'New',
    existing: 'Already yours',
    skipped: 'Left out',
  },
  groupCount: '{{group}} · {{count, number}}',
  problemHint:
    'These rows are not imported. Correct them and import again: nobody is added twice.',
  row: 'Row {{row}}',
  rowReason: 'Row {{row}}: {{reason}}',
  reasons: {
    extraCells:
      'It has more cells than there are headings, perhaps because of a comma in a name.',
    missingName: 'The name is missing.',
    ambiguousName: 'The name has more than one comma, so its order is unclear.',
    invalidName: 'This does not look like a name.',
    damagedName:
      'A letter was lost when the file was saved. Export it again as .xlsx or “CSV UTF-8”.',
    damagedId:
      'A spreadsheet has changed the ID to “{{value}}”. Export it again without editing it.',
    invalidId: 'This does not look like a student ID.',
    invalidEmail: '“{{value}}” is not one e-mail address.',
    duplicateId:
      'Row {{otherRow}} has the same ID, {{value}}, with another name.',
    duplicateName:
      'Row {{otherRow}} has the same name. If they are two students, give each an ID or add this one by hand.',
    note: 'A title, a note or a row without a name',
    notStudent: 'Not a student',
    inactive: 'No longer enrolled',
    testStudent: 'A test account',
    repeated: 'Repeats row {{otherRow}}',
  },
  questions: {
    name: 'You already have a student of this name:\n{{details}}',
    externalId: 'Same ID as your student {{name}}:\n{{details}}',
    email: 'Same e-mail as your student {{name}}:\n{{details}}',
  },
  questionLabel: 'Is {{name}} in row {{row}} the same student?',
  sameChild: 'Same student',
  otherChild: 'Another student',
  allSame: 'All the same',
  allOther: 'All different',
  unchanged: 'No change',
  joins: 'Joins {{name}}',
  gainsId: 'Gains an ID',
  gainsEmail: 'Gains an e-mail',
  emptyTitle: 'No students found',
  emptyMessage:
    'Check the columns and classes above, or go back and choose another list.',
  confirm_one: 'Import {{count, number}} student',
  confirm_other: 'Import {{count, number}} students',
  nothingNew: 'Nothing to import',
  imported_one: '{{count, number}} student imported',
  imported_other: '{{count, number}} students imported',
  errors: {
    rosterTooLarge:
      'This file is larger than {{megabytes}} MB. Export only your own classes.',
    workbookTooLarge:
      'This workbook holds too much to read. Copy the list into a new one, or save it as CSV.',
    tooManyRows:
      'This list has more than {{rowLimit, number}} rows. Import it in parts.',
    unsupportedRoster:
      'Noticebook cannot read PDF, Word, Numbers, .ods, older Excel (.xls) or password-protected files. Save the list as .xlsx or CSV, or copy the names and paste them below.',
    damagedWorkbook: 'This workbook is damaged. Download or save it again.',
    emptyRoster: 'No students found. Choose a file or paste a list of names.',
    unbalancedQuote:
      'Row {{row}} has a quotation mark (") out of place. Remove it and try again.',
    secondHeader:
      'A second table with other headings starts in row {{row}}. Import each table by itself.',
  },
};
