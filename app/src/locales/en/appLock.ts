export const appLock = {
  switchLabel: 'App lock',
  switchDescription: 'Locks Noticebook after a minute away',
  title: 'Noticebook is locked',
  message: 'Use your face, fingerprint or passcode to carry on.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Noticebook',
  enablePrompt: 'Turn on App lock',
  disablePrompt: 'Turn off App lock',
  failed: 'Your phone could not confirm that it’s you. Try again in a moment.',
  noPasscode:
    'App lock needs a passcode on this phone. Set one in the phone’s settings.',
};
