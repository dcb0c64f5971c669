import * as Linking from 'expo-linking';
import { parseAppLink, type SignInLinkWatcher } from './signInLink';

export const watchSignInLinks: SignInLinkWatcher = onLink => {
  function handleUrl(url: string | null): void {
    const link = url && parseAppLink(url);
    if (link) onLink(link);
  }
  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) =>
    handleUrl(url),
  );
  return () => subscription.remove();
};
