export interface SignInLink {
  token: string;
  /** Untrusted: any app or page can make a link. Null in a browser, which has only one server. */
  serverAddress: string | null;
}

/** Reports the link that launched the app and each later one. Returns a function that unsubscribes. */
export type SignInLinkWatcher = (
  onLink: (link: SignInLink) => void,
) => () => void;

const APP_LINK_PATTERN = /^noticebook:\/\/sign-in\/?\?/;

export function buildAppLink(serverUrl: string, token: string): string {
  return `noticebook://sign-in?${new URLSearchParams({ server: serverUrl, token })}`;
}

export function parseAppLink(url: string): SignInLink | null {
  if (!APP_LINK_PATTERN.test(url)) return null;
  const query = new URLSearchParams(url.replace(APP_LINK_PATTERN, ''));
  const token = query.get('token');
  return token ? { token, serverAddress: query.get('server') ?? '' } : null;
}
