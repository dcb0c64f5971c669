import {
  ERROR_CODES,
  signInResponseSchema,
  type CodeCredentials,
  type Credentials,
  type DeviceLabel,
  type Teacher,
} from '@noticebook/domain/signIn';
import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { ApiClient } from '../api/apiClient';
import { ApiError, unwrapResult } from '../api/apiResult';
import { Emitter } from '../emitter';
import { ReminderScheduler } from '../reminders/reminderScheduler';
import { NewerFormatError, upgradeStoredFormats } from '../storage/formats';
import { Preferences } from '../storage/preferences';
import type { AppServices } from '../types';
import type { openWorkspace, Workspace } from '../workspace';
import { listEndedScopes, listOtherScopes, setRetention } from './retention';
import { getSessionScope, type Session } from './session';
import type { SignInLink } from './signInLink';
import type { clearSyncedData } from './syncedData';

/** The code that Sign-in does not need. A browser downloads it separately. */
export interface WorkspaceServices {
  openWorkspace: typeof openWorkspace;
  clearSyncedData: typeof clearSyncedData;
}

export type SignOutReason = 'requested' | 'expired' | 'revoked';

export type SessionState =
  | { status: 'starting' }
  /** Another browser tab owns the storage. */
  | { status: 'inOtherTab' }
  /** Storage could not be read. Starting again may succeed. */
  | { status: 'startFailed' }
  /** Storage holds data that only a newer release can read. */
  | { status: 'updateRequired' }
  | { status: 'signedOut'; reason?: SignOutReason }
  /** `isNewSession` is false for a session that was restored at launch. */
  | {
      status: 'signedIn';
      session: Session;
      workspace: Workspace;
      isNewSession: boolean;
    };

/** Owns who is signed in, and opens and closes their workspace. Emits when `state` or `pendingLink` changes. */
export class SessionController extends Emitter {
  state: SessionState = { status: 'starting' };
  /** A link that was opened, and that the teacher has yet to use or dismiss. */
  pendingLink: SignInLink | null = null;
  readonly preferences: Preferences;
  readonly reminderScheduler: ReminderScheduler | undefined;
  readonly services: AppServices;
  private readonly loadWorkspaceServices: () => Promise<WorkspaceServices>;
  private readonly mutex = new Mutex();
  private hasLock = false;

  constructor(
    services: AppServices,
    loadWorkspaceServices: () => Promise<WorkspaceServices>,
  ) {
    super();
    this.services = services;
    this.loadWorkspaceServices = loadWorkspaceServices;
    const { storage, notifier } = services;
    this.preferences = new Preferences(storage);
    this.reminderScheduler =
      notifier && new ReminderScheduler(notifier, storage);
  }

  get serverUrl(): string {
    return this.preferences.values.serverUrl ?? this.services.defaultServerUrl;
  }

  /** Restores the saved session without using the network. `steal` takes over from another browser tab. */
  start({ steal = false } = {}): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.status !== 'signedIn')
        await this.restoreSession({ steal });
    });
  }

  /** As `start`, unless one has run since the last `stop`. */
  ensureStarted(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.status === 'starting')
        await this.restoreSession({ steal: false });
    });
  }

  /** Closes the workspace and keeps the session for the next `start`. */
  stop(): Promise<void> {
    return this.closeWorkspace({ status: 'starting' });
  }

  /** Throws an `ApiError` when the server does not sign the teacher in. */
  signIn(
    credentials: Credentials & DeviceLabel,
    isPersistent: boolean,
  ): Promise<void> {
    return this.requestSession('/auth/sign-in', credentials, isPersistent);
  }

  /** As `signIn`, with a link's token or its code. Spends neither if a teacher is already signed in. */
  async signInWithLink(
    proof: (CodeCredentials | { token: string }) & DeviceLabel,
    isPersistent: boolean,
  ): Promise<void> {
    // A link opens in a new tab, while the tab that requested it owns the storage.
    if (this.state.status === 'inOtherTab') await this.start({ steal: true });
    if (this.state.status !== 'signedOut') return;
    await this.requestSession('/auth/magic-link/verify', proof, isPersistent);
  }

  setPendingLink(link: SignInLink | null): void {
    this.pendingLink = link;
    this.emit();
  }

  /** Stores the server's newer copy of the signed-in teacher. */
  updateTeacher(teacher: Teacher): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { state } = this;
      if (state.status !== 'signedIn') return;
      const storedTeacher = state.session.teacher;
      if (storedTeacher.id !== teacher.id || isEqual(storedTeacher, teacher))
        return;
      const session = { ...state.session, teacher };
      await this.services.sessionStore.save(session).catch(this.reportError);
      this.setState({ ...state, session });
    });
  }

  /** Works offline: the token is then dropped without being revoked. */
  async signOut(): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const { session } = this.state;
    await this.endSession(session, 'requested');
    void new ApiClient(session).request({
      method: 'POST',
      path: '/auth/sign-out',
      body: {},
      responseSchema: z.unknown(),
    });
  }

  /** Acquires the storage lock, and upgrades the stored formats if this tab then holds it. */
  private async prepareStorage({ steal }: { steal: boolean }): Promise<void> {
    this.hasLock ||= await this.services.storage.acquireLock({
      steal,
      onLost: () => this.handleLockLoss(),
    });
    if (this.hasLock) await upgradeStoredFormats(this.services);
  }

  private async restoreSession({ steal }: { steal: boolean }): Promise<void> {
    try {
      await Promise.all([
        this.preferences.load(),
        this.prepareStorage({ steal }),
      ]);
      if (!this.hasLock) return this.setState({ status: 'inOtherTab' });
      const session = await this.services.sessionStore.load();
      await listEndedScopes(this.services, session)
        .then(this.clearScopes)
        .catch(this.reportError);
      if (session) await this.openSession(session, { isNewSession: false });
      else this.setState({ status: 'signedOut' });
    } catch (error) {
      if (error instanceof NewerFormatError)
        return this.setState({ status: 'updateRequired' });
      this.reportError(error);
      this.setState({ status: 'startFailed' });
    }
  }

  private async requestSession(
    path: string,
    body: object,
    isPersistent: boolean,
  ): Promise<void> {
    // Loaded first, so that a failed download spends no link or code.
    await this.loadWorkspaceServices().catch((error: unknown) => {
      this.reportError(error);
      throw new ApiError({ kind: 'unreachable' });
    });
    const { serverUrl } = this;
    const result = await new ApiClient({ serverUrl }).request({
      method: 'POST',
      path,
      body,
      responseSchema: signInResponseSchema,
    });
    await this.beginSession({
      ...unwrapResult(result),
      serverUrl,
      isPersistent,
    });
  }

  private beginSession(session: Session): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.status !== 'signedOut') return;
      // Other teachers leave their synced data behind when their tokens expire.
      await listOtherScopes(this.services, session)
        .then(this.clearScopes)
        .catch(this.reportError);
      await this.services.sessionStore.save(session);
      try {
        await this.openSession(session, { isNewSession: true });
      } catch (error) {
        if (!(error instanceof NewerFormatError)) throw error;
        this.setState({ status: 'updateRequired' });
      }
    });
  }

  private async openSession(
    session: Session,
    { isNewSession }: { isNewSession: boolean },
  ): Promise<void> {
    const retention = session.isPersistent ? 'untilSignOut' : 'untilSessionEnd';
    await setRetention(this.services, session, retention).catch(
      this.reportError,
    );
    const { openWorkspace } = await this.loadWorkspaceServices();
    const workspace = await openWorkspace(this.services, session, error => {
      const reason =
        error.code === ERROR_CODES.sessionRevoked ? 'revoked' : 'expired';
      void this.endSession(session, reason);
    });
    if (isNewSession) this.pendingLink = null;
    this.setState({ status: 'signedIn', session, workspace, isNewSession });
  }

  private endSession(session: Session, reason: SignOutReason): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (
        this.state.status !== 'signedIn' ||
        this.state.session.token !== session.token
      )
        return;
      const { services, reportError } = this;
      // One failing step, as with full storage, must not skip the others.
      await this.state.workspace.close().catch(reportError);
      const removesData = reason !== 'expired' || !session.isPersistent;
      // If the app is killed below, the next start finishes the removal.
      if (removesData)
        await setRetention(services, session, 'untilSessionEnd').catch(
          reportError,
        );
      await services.sessionStore.clear().catch(reportError);
      if (removesData)
        await this.clearScopes([getSessionScope(session)]).catch(reportError);
      this.setState({ status: 'signedOut', reason });
    });
  }

  private closeWorkspace(nextState: SessionState): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const previousState = this.state;
      this.setState(nextState);
      if (previousState.status === 'signedIn')
        await previousState.workspace.close();
    });
  }

  private readonly clearScopes = async (scopes: string[]): Promise<void> => {
    for (const scope of scopes) {
      const { clearSyncedData } = await this.loadWorkspaceServices();
      await clearSyncedData(this.services, scope);
    }
  };

  private readonly reportError = (error: unknown): void =>
    this.services.crashReporter?.reportError(error);

  private handleLockLoss(): void {
    this.hasLock = false;
    void this.closeWorkspace({ status: 'inOtherTab' });
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.emit();
  }
}
