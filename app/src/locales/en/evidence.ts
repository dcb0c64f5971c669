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
  deleteUnfiledMessage:
    'It has not been filed. You can restore it from Recently deleted for 30 days.',
  deleteMessage_one:
    'Its {{count, number}} filing is deleted with it. You can restore it from Recently deleted for 30 days.',
  deleteMessage_other:
    'All {{count, number}} filings are deleted with it. You can restore it from Recently deleted for 30 days.',
  deleted: 'Evidence deleted',
  inbox: 'Inbox',
  inboxCount_one: '{{count, number}} capture to file',
  inboxCount_other: '{{count, number}} captures to file',
  chooseTitle: 'Choose a capture',
  chooseMessage: 'File it here, and the next one opens.',
  inboxEmptyTitle: 'Nothing to file',
  inboxEmptyMessage:
    'No time to file? Save a capture to the Inbox, and it waits here.',
  captureCount_one: '{{count, number}} capture',
  captureCount_other: '{{count, number}} captures',
  selection: {
    start: 'Select',
    all: 'Select all',
    newest: 'Select newest {{limit, number}}',
    none: 'Select none',
    hint: 'Tap captures to select them',
    count_one: '{{count, number}} selected',
    count_other: '{{count, number}} selected',
    limit: 'You can select up to {{limit, number}} captures at a time.',
    file_zero: 'File',
    file_one: 'File {{count, number}} capture',
    file_other: 'File {{count, number}} captures',
    delete: 'Delete selected',
    deleteTitle_one: 'Delete this capture?',
    deleteTitle_other: 'Delete {{count, number}} captures?',
    deleteMessage_one:
      'It has not been filed. You can restore it from Recently deleted for 30 days.',
    deleteMessage_other:
      'They have not been filed. You can restore them from Recently deleted for 30 days.',
    deleted_one: 'Capture deleted',
    deleted_other: '{{count, number}} captures deleted',
  },
  import: {
    action: 'Import',
    label: 'Import photos and videos',
    running: 'Importing',
    progress: 'File {{number, number}} of {{total, number}}',
    stop: 'Stop',
    done_one: 'Imported to your Inbox',
    done_other: '{{count, number}} files imported to your Inbox',
    refusedTitle_one: '{{count, number}} file was not imported',
    refusedTitle_other: '{{count, number}} files were not imported',
    othersImported_one: 'The other file is in your Inbox.',
    othersImported_other:
      'The other {{count, number}} files are in your Inbox.',
    unnamedFile: 'File {{number, number}}',
    pickerFailed:
      'Your photo library could not hand over one of these files, so none was imported. Try fewer at a time.',
    reasons: {
      tooLong:
        'This video is longer than {{minutes, number}} minutes. Trim it, then import it again.',
      tooLarge:
        'This video is larger than {{gigabytes, number}} GB. Trim it, then import it again.',
      unsupported: 'Only photos and MP4 or MOV videos can be imported.',
      embeddedLocation:
        'This video may hold a location that cannot be removed. Export it as a plain MP4 first.',
      unreadable:
        'This file is damaged, or this device cannot open its format.',
      storageFull: 'Storage is full. Free some space, then import it again.',
    },
  },
};
