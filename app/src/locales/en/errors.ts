export const errors = {
  noConnection: 'No connection',
  wrongCredentials: 'Wrong e-mail or password',
  accountDisabled:
    'Your school has turned off this account. Ask whoever runs Noticebook there.',
  serverFailed:
    'Your school’s server did not answer properly. If this Wi-Fi has a sign-in page, open that first.',
  throttled: 'Too many attempts. Wait a little, then try again.',
  signedOut: 'Sign in again.',
  storageFull:
    'This could not be saved on your device. Free some space, then try again.',
  tooLarge: 'This is too much to save at once. Save it in smaller parts.',
  unexpected: 'Something went wrong. Try again.',
  deleteConflict:
    'Evidence or grades were added since you confirmed, so nothing was deleted.',
  deletedReferences: {
    studentId: 'A student in this change has been deleted.',
    classId: 'The class has been deleted.',
    activityId: 'The activity has been deleted.',
    goalIds: 'A goal in this change has been deleted.',
    evidenceId: 'The evidence has been deleted.',
    matrixId: 'The quality matrix has been deleted.',
    moduleId: 'The module has been deleted.',
  },
  refusals: {
    wrongPassword: 'That is not your current password',
    wrongCode:
      'That code is wrong, used or expired. Check it, or ask for a new one.',
    mailUnavailable: 'Your school’s server does not send e-mail.',
    invalid: 'Something in this change is not valid.',
    required: 'Something that is needed is missing.',
    immutableField: 'This cannot be changed once it is saved.',
    notFound: 'This change is for something that has been deleted.',
    alreadyExists: 'This has already been saved.',
    conflict: 'This was changed on another device in the meantime.',
    erased: 'This belongs to a student who has been deleted.',
    photosNotAllowed: 'No photos or video can be filed to {{names}}.',
    classNotArchived: 'Archive the class before deleting it.',
    classMismatch: 'Not in this activity’s class: {{names}}.',
    moduleMismatch: 'That module belongs to another class.',
    goalMismatch: 'That goal belongs to another student.',
    notAssignment: 'Only an assignment takes submissions.',
    activityHasSubmissions:
      'This has submissions, so it must stay an assignment.',
    matrixRequired: 'Choose a quality matrix to rate with.',
    matrixInUse:
      'Work has already been rated with this matrix, so this cannot change.',
    unknownRating: 'The matrix has changed. Rate this again.',
    scoreOutOfRange: 'Score must be between 0 and {{limit, number}}',
    maximumBelowScore:
      'Scores above {{limit, number}} are already saved for: {{names}}.',
  },
  fields: {
    required: 'Fill this in',
    invalid: 'Check this value',
    invalidCharacter:
      'This contains a character that cannot be saved. Try typing it instead of pasting.',
    invalidNumber: 'Enter a number, such as 7 or {{example, number}}',
    tooManyDecimals: 'Use at most two decimals',
    notInteger: 'Enter a whole number',
    dateOutOfRange: 'Check the year',
    nameRequired: 'Enter a first or last name',
    invalidEmail: 'Enter an e-mail address, such as name@school.org',
    tooShort: 'Use at least {{limit, number}} characters',
    tooLong: 'Use at most {{limit, number}} characters',
    tooSmall: 'Enter {{limit, number}} or more',
    tooBig: 'Enter {{limit, number}} or less',
    tooFew: 'Choose at least {{limit, number}}',
    tooMany: 'Choose at most {{limit, number}}',
  },
};
