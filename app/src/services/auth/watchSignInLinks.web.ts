import type { SignInLinkWatcher } from './signInLink';

export const watchSignInLinks: SignInLinkWatcher = onLink => {
  function takeTokenFromAddress(): void {
    const { hash, pathname } = window.location;
    const token = new URLSearchParams(hash.slice(1)).get('token');
    if (!token) return;
    window.history.replaceState(window.history.state, '', pathname);
    onLink({ token, serverAddress: null });
  }
  takeTokenFromAddress();
  window.addEventListener('hashchange', takeTokenFromAddress);
  return () => window.removeEventListener('hashchange', takeTokenFromAddress);
};
