export const appLock = {
  switchLabel: 'App lock',
  switchDescription:
    'Asks for your face, fingerprint or passcode when you open Noticebook, and after a minute away.',
  title: 'Noticebook is locked',
  message:
    'Unlock it with your face, fingerprint or passcode. Your work is just as you left it.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Noticebook',
  enablePrompt: 'Turn on App lock',
  disablePrompt: 'Turn off App lock',
  failed: 'Your phone could not confirm that it’s you. Try again in a moment.',
  noPasscode:
    'App lock needs a passcode on this phone. Set one in the phone’s settings.',
};
