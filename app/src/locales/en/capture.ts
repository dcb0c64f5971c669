export const capture = {
  forStudent: 'Capture for {{name}}',
  mode: 'What to capture',
  takePhoto: 'Take photo',
  startRecording: 'Start recording',
  stopRecording: 'Stop recording',
  pause: 'Pause recording',
  resume: 'Resume recording',
  flipCamera: 'Flip camera',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  level: 'Microphone level',
  limit: 'Up to {{minutes, number}} minutes',
  recording: 'Recording',
  paused: 'Paused',
  saving: 'Saving…',
  secondsLeft_one: '{{count, number}} second left',
  secondsLeft_other: '{{count, number}} seconds left',
  silentVideo: 'Video records without sound.',
  noSound: 'No sound',
  preview: 'Preview',
  listenBack: 'Listen back',
  retake: 'Retake',
  retakeTitle: 'Delete this recording?',
  retakeMessage: 'It is {{duration}} long. You cannot get it back.',
  retakeConfirm: 'Delete and retake',
  retakeCancel: 'Keep it',
  saveToInbox: 'Save to Inbox',
  savedToInbox: 'Saved to Inbox',
  openSettings: 'Open settings',
  tryAgain: 'Try again',
  stopReasons: {
    limit: 'Recording stopped at the {{duration}} limit. All of it is saved.',
    storageFull:
      'Storage is full, so recording stopped. The first {{duration}} is saved.',
    interrupted: 'Recording was interrupted. The first {{duration}} is saved.',
  },
  failures: {
    storageFull: 'Storage is full. Free some space, then try again.',
    photoFailed: 'The photo could not be taken. Please try again.',
    recordingFailed:
      'Nothing was recorded. If a call or another app is using the camera or microphone, end it and try again.',
  },
  unsaved: {
    title: 'Not saved yet',
    leaveTitle: 'Leave before it is saved?',
    leaveMessage: 'This capture is not in your Inbox yet, and may be lost.',
    leave: 'Leave anyway',
    stay: 'Stay',
  },
  note: {
    label: 'Note',
    placeholder: 'What did you notice?',
    required: 'Write what you noticed first',
    restored: 'Unfinished · {{time}}',
    draftFailed:
      'Storage is full. Keep this screen open until the note is saved.',
  },
  camera: {
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'Noticebook needs the camera to take photos and videos. Allow it in settings. You can still write a note with Text.',
    missingTitle: 'No camera found',
    missingMessage: 'Connect a camera and try again, or use Audio or Text.',
    unavailableTitle: 'The camera is busy',
    unavailableMessage:
      'Another app may be using it. Close that app or end the video call, then try again.',
    browserStep: 'Turn on Camera, or set it to Allow.',
  },
  microphone: {
    deniedTitle: 'Microphone access is off',
    deniedMessage:
      'Noticebook needs the microphone to record sound. Allow it in settings. You can still write a note with Text.',
    missingTitle: 'No microphone found',
    missingMessage: 'Connect a microphone and try again, or use Photo or Text.',
    unavailableTitle: 'The microphone is busy',
    unavailableMessage:
      'Another app may be using it. Close that app or end the call, then try again.',
    browserStep: 'Turn on Microphone, or set it to Allow.',
  },
  browserSteps: {
    title: 'Allow it in your browser',
    open: 'Select the icon to the left of this page’s address.',
    return:
      'Come back to this page. If nothing changes, allow your browser in the device’s privacy settings too.',
  },
};
