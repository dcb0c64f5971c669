export const signIn = {
  title: 'Welcome back',
  subtitle: 'Sign in to keep what you notice.',
  email: 'E-mail',
  password: 'Password',
  keepSignedIn: 'Keep me signed in',
  submit: 'Sign in',
  reasons: {
    expired:
      'Your sign-in has expired. Anything unsent is safe, and will be sent when you sign in again.',
    revoked:
      'This device was signed out. Anything unsent is safe, and will be sent when you sign in again.',
  },
};
