import {
  ERROR_CODES,
  signInOptionsSchema,
  type CodeCredentials,
  type Credentials,
  type SignInOptions,
} from '@noticebook/domain/signIn';
import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import {
  useDeferredValue,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useTranslation } from '@/locales/useTranslation';
import { ApiClient } from '@/services/api/apiClient';
import {
  ApiError,
  unwrapResult,
  type ApiResult,
} from '@/services/api/apiResult';
import {
  parseServerAddress,
  type ServerAddress,
} from '@/services/api/serverAddress';
import { buildAppLink, type SignInLink } from '@/services/auth/signInLink';
import { watchSignInLinks } from '@/services/auth/watchSignInLinks';
import { createQueryClient } from '@/services/queryClient';
import { useSessionController } from '../session';

const OPTIONS_TIMEOUT_MS = 10_000;
const OPTIONS_RETRY_DELAY_MS = 5000;

/** A browser has a fixed server, and may be on a shared computer. */
export const IS_BROWSER = Platform.OS === 'web';

function fetchSignInOptions(
  serverUrl: string,
): Promise<ApiResult<SignInOptions>> {
  return new ApiClient({ serverUrl }).request({
    method: 'GET',
    path: '/auth/options',
    responseSchema: signInOptionsSchema,
    timeoutMs: OPTIONS_TIMEOUT_MS,
  });
}

/** Empty until the teacher chooses a server, if the app's configuration names none. */
export function useServerUrl(): string {
  const controller = useSessionController();
  return useSyncExternalStore(
    controller.preferences.subscribe,
    () => controller.serverUrl,
  );
}

/** False until the server has said that it mails links. */
export function useOffersLinks(): boolean {
  const serverUrl = useServerUrl();
  // The shared query client belongs to a workspace, which Sign-in does not have.
  const [queryClient] = useState(createQueryClient);
  // The request loads the HTTP client and zod, which would delay the first frame.
  const isAfterFirstRender = useDeferredValue(true, false);
  const { data } = useQuery(
    {
      queryKey: ['signInOptions', serverUrl],
      queryFn: async () => unwrapResult(await fetchSignInOptions(serverUrl)),
      enabled: isAfterFirstRender && serverUrl !== '',
      refetchInterval: query =>
        query.state.status === 'error' && OPTIONS_RETRY_DELAY_MS,
    },
    queryClient,
  );
  return data?.magicLink ?? false;
}

interface ServerChoice {
  parseAddress(text: string): ServerAddress;
  /** Keeps `serverUrl` if a Noticebook server answers there. Otherwise resolves to the problem. */
  selectServer(
    serverUrl: string,
  ): Promise<'unreachable' | 'notNoticebook' | undefined>;
}

export function useServerChoice(): ServerChoice {
  const { services, preferences } = useSessionController();
  const { defaultServerUrl } = services;
  return {
    parseAddress: text =>
      // The entry point's default address is trusted.
      text !== '' && text === defaultServerUrl
        ? { url: text }
        : parseServerAddress(text),
    async selectServer(serverUrl) {
      const { kind } = await fetchSignInOptions(serverUrl);
      if (kind === 'unreachable') return 'unreachable';
      if (kind !== 'ok') return 'notNoticebook';
      preferences.update({
        serverUrl: serverUrl === defaultServerUrl ? undefined : serverUrl,
      });
      return undefined;
    },
  };
}

/** Returns a function that has the server mail a link and a code, in the app's language. */
export function useRequestLink(): (email: string) => Promise<void> {
  const { i18n } = useTranslation();
  const serverUrl = useServerUrl();
  return async email => {
    unwrapResult(
      await new ApiClient({ serverUrl }).request({
        method: 'POST',
        path: '/auth/magic-link',
        body: { email, language: i18n.language },
        responseSchema: z.object({}),
      }),
    );
  };
}

interface SignInActions {
  signInWithPassword(
    credentials: Credentials,
    isPersistent: boolean,
  ): Promise<void>;
  signInWithLink(
    proof: CodeCredentials | { token: string },
    isPersistent: boolean,
  ): Promise<void>;
}

export function useSignInActions(): SignInActions {
  const controller = useSessionController();
  // The server names a browser by its user agent.
  const deviceName = IS_BROWSER ? undefined : Constants.deviceName;
  return {
    signInWithPassword: (credentials, isPersistent) =>
      controller.signIn({ ...credentials, deviceName }, isPersistent),
    signInWithLink: (proof, isPersistent) =>
      controller.signInWithLink({ ...proof, deviceName }, isPersistent),
  };
}

export function isLinkExpiredError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.failure.kind === 'unauthorized' &&
    error.failure.error.code === ERROR_CODES.linkExpired
  );
}

/** Passes opened links to the controller while the calling component is mounted. */
export function useSignInLinkListener(): void {
  const controller = useSessionController();
  // Runs before the first frame, which would otherwise show the password form.
  useLayoutEffect(
    () => watchSignInLinks(link => controller.setPendingLink(link)),
    [controller],
  );
}

export function usePendingLink(): SignInLink | null {
  const controller = useSessionController();
  return useSyncExternalStore(
    controller.subscribe,
    () => controller.pendingLink,
  );
}

/** Returns a function that hands a link from the browser to the phone app. */
export function useOpenInApp(): (link: SignInLink) => void {
  const serverUrl = useServerUrl();
  return ({ token }) => void Linking.openURL(buildAppLink(serverUrl, token));
}
