export const account = {
  offlineMessage:
    'This is kept on your school’s server. It will load when you are back online.',
  loadFailedTitle: 'This could not be loaded',
  needsConnection: 'Changes to your account need a connection.',
  name: {
    title: 'Your name',
    label: 'Name',
    edit: 'Edit your name',
    saved: 'Name saved',
  },
  password: {
    title: 'Your password',
    set: 'Set a password',
    change: 'Change password',
    explanation:
      'A new password signs you out of your other devices. Unsent work on them is kept.',
    current: 'Current password',
    new: 'New password',
    hint: 'At least {{limit, number}} characters. A few unrelated words work well.',
    requestCode: {
      currentPassword: 'Forgot it? E-mail me a code',
      code: 'E-mail me a code',
    },
    codeSent: 'A code is on its way to {{email}}',
    saved: 'Password saved',
  },
  devices: {
    title: 'Signed-in devices',
    explanation:
      'Sign out a device that you have lost or no longer use. If one is not yours, change your password too.',
    current: 'This device',
    unknown: 'Unknown device',
    browserOnSystem: '{{browser}} on {{system}}',
    lastUsed: 'Last used: {{time}}',
    revoke: 'Sign out',
    revokeLabel: 'Sign out {{name}}',
    revokeTitle: 'Sign out {{name}}?',
    revokeMessage:
      'When it next connects, it is signed out and your classes and evidence are removed from it. Unsent work stays there until you sign in on it again.',
    revokeConfirm: 'Sign out device',
    revoked: 'Signed out {{name}}',
  },
};
