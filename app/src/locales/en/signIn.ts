export const signIn = {
  title: 'Welcome',
  subtitle: 'Sign in to keep what you notice.',
  translationNote: 'Spanish is model-translated (by AI).',
  sceneTitle: 'Notice it. Capture it. Keep it.',
  sceneMessage:
    'Photos, video, audio and notes of learning, filed to each student in seconds. With or without a signal.',
  email: 'E-mail',
  password: 'Password',
  keepSignedIn: 'Keep me signed in',
  submit: 'Sign in',
  useLink: 'E-mail me a link',
  useLinkHint: 'First time here, or forgot your password?',
  usePassword: 'Use a password instead',
  askSchool:
    'Ask whoever runs Noticebook at your school for a new sign-in link.',
  request: {
    title: 'Sign in by e-mail',
    subtitle:
      'You will get a link and a code. Afterwards you can set a new password in Settings.',
    submit: 'Send the link',
    haveCode: 'I already have a code',
  },
  code: {
    title: 'Check your e-mail',
    subtitle:
      'If {{email}} has an account, a link and a code are on their way.',
    label: 'Code',
    hint: 'The {{digits}} digits in the e-mail. They work once, for {{minutes}} minutes.',
    resend: 'Send a new link',
    resent: 'New link requested',
  },
  link: {
    title: 'Finish signing in',
    browserSubtitle:
      'Your link works once. Use it in this browser, or in the Noticebook app on this device.',
    phoneSubtitle: 'Your link works once. Use it on this device.',
    openApp: 'Open the app',
    continueHere: 'Continue here',
    otherServerTitle: 'This link is for {{server}}',
    otherServerMessage:
      'Everything you capture would be stored there. Continue only if that is your school’s address.',
    useServer: 'Use this server',
    unusableTitle: 'This link cannot be used',
    unusableSubtitle:
      'It does not name a server with a secure (https) address.',
    signedInTitle: 'Already signed in',
    signedInMessage:
      'You opened a sign-in link. If it is for another account, sign out to continue with it.',
    keepAccount: 'Keep this account',
  },
  expired: {
    title: 'This link has expired or been used',
    subtitle: 'A link works once, for {{minutes}} minutes.',
    requestLink: 'Get a new link',
  },
  server: {
    title: 'Find your school',
    subtitle: 'Enter the Noticebook address that your school gave you.',
    label: 'Server address',
    hint: 'Such as noticebook.school.org',
    change: 'Server: {{server}}',
    problems: {
      invalid: 'Enter a web address, such as noticebook.school.org',
      insecure: 'Use an https address, so that students’ work stays private',
      unreachable:
        'No connection to that address. Check its spelling and your network.',
      notNoticebook:
        'No Noticebook server answered there. Check the address with your school.',
    },
  },
  reasons: {
    expired:
      'Your sign-in has expired. Anything unsent is safe, and will be sent when you sign in again.',
    revoked:
      'This device was signed out. Anything unsent is safe, and will be sent when you sign in again.',
  },
};
