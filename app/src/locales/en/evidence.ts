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
  uploadFailed: 'Upload failed',
  inbox: 'Inbox',
  inboxEmptyTitle: 'Nothing to file',
  inboxEmptyMessage: 'Captures that you save for later wait here.',
};
