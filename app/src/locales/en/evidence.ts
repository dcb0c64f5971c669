export const evidence = {
  capture: 'Capture',
  kinds: {
    photo: 'Photo',
    video: 'Video',
    audio: 'Audio',
    text: 'Text',
  },
  uploading: 'Uploading',
  uploadingPercent: 'Uploading {{percent}}',
  uploadWaiting: 'Saved on this device. It uploads when there is a connection.',
  uploadProgress: 'Upload progress',
  uploadFailed: 'Upload failed',
  uploadFailures: {
    retriesExhausted:
      'The connection kept dropping. The file is safe on this device.',
    serverFull:
      'Your school’s server is full. The file is safe on this device.',
    tooLarge: 'The file is too large for the server. It stays on this device.',
    unsupportedType:
      'The server does not take this type of file. It stays on this device.',
    unreadableFile: 'The file on this device could not be read.',
    refused: 'The server did not accept the file. It stays on this device.',
  },
  mediaProblems: {
    offline: {
      title: 'Not on this device',
      message: 'It opens when you are back online.',
    },
    notUploaded: {
      title: 'Still on another device',
      message: 'Open Noticebook on the device that captured it to upload it.',
    },
    unavailable: {
      title: 'This could not be opened',
      message: 'Try again, or open it on another device.',
    },
  },
  openPhoto: 'Open photo full screen',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  play: 'Play',
  pause: 'Pause',
  position: 'Playback position',
  positionValue: '{{position}} of {{duration}}',
  skipBack: 'Rewind 10 seconds',
  skipForward: 'Forward 10 seconds',
  note: 'Note',
  capturedAt: 'Captured',
  editDetails: 'Edit note or date',
  detailsTitle: 'Edit details',
  detailsShared:
    'The note and date are shared by all {{count, number}} filings of this evidence.',
  detailsSaved: 'Changes saved',
  delete: 'Delete evidence',
  deleteItem: 'Delete {{kind}}, {{time}}',
  deleteTitle: 'Delete this evidence?',
  deleteUnfiledMessage: 'It has not been filed. This cannot be undone.',
  deleteMessage_one:
    'Its {{count, number}} filing is deleted with it. This cannot be undone.',
  deleteMessage_other:
    'All {{count, number}} filings are deleted with it. This cannot be undone.',
  deleted: 'Evidence deleted',
  inbox: 'Inbox',
  inboxCount_one: '{{count, number}} capture to file',
  inboxCount_other: '{{count, number}} captures to file',
  inboxEmptyTitle: 'Nothing to file',
  inboxEmptyMessage: 'Captures that you save for later wait here.',
};
