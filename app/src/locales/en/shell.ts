export const shell = {
  destinations: {
    Dashboard: 'Dashboard',
    Inbox: 'Inbox',
    Review: 'Review',
    Matrices: 'Matrices',
    Settings: 'Settings',
  },
  destinationWithCount_one: '{{label}}, {{count}} item',
  destinationWithCount_other: '{{label}}, {{count}} items',
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  language: 'Language',
  offline: 'Offline. Your work is saved on this device.',
  syncStates: {
    pending: 'Pending',
    stale: 'Changed elsewhere',
    refused: 'Needs attention',
  },
  downloading: 'Downloading your records… {{percent}}',
  notDownloadedTitle: 'Waiting for a connection',
  notDownloadedMessage:
    'Your records will download when you are back online. You can already capture.',
  missingTitle: 'This is no longer here',
  missingMessage: 'It may have been deleted, here or on another device.',
  goBack: 'Go back',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here has not been saved.',
  keepEditing: 'Keep editing',
  otherTabTitle: 'Noticebook is open in another tab',
  otherTabMessage:
    'It works in one tab at a time, so that nothing you save gets lost.',
  useHere: 'Use here',
  updateReadyTitle: 'A new version of Noticebook is ready',
  updateReadyMessage: 'Updating takes a moment, and keeps your unsent work.',
  update: 'Update',
  updateRequiredTitle: 'Noticebook needs an update',
  updateRequiredMessage:
    'A newer version of Noticebook saved the work on this device. Nothing has been deleted. Connect to the internet and update the app. If this message stays, tell your school.',
  startFailedTitle: 'Noticebook could not open',
  startFailedMessage:
    'The records on this device could not be read just now. Nothing has been deleted.',
};
