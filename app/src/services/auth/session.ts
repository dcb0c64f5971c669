import type { Teacher } from '@noticebook/domain';

export interface Session {
  serverUrl: string;
  token: string;
  teacher: Teacher;
  /** False only in a browser without "Keep me signed in": the session then ends with the tab. */
  isPersistent: boolean;
}

export interface SessionStore {
  /** Resolves to null when nobody is signed in. Rejects when the answer is unknown, as on a locked iPhone. */
  load(): Promise<Session | null>;
  save(session: Session): Promise<void>;
  clear(): Promise<void>;
}

/** Identifies one teacher on one server in storage keys and directory names. */
export function getSessionScope({ serverUrl, teacher }: Session): string {
  const safeServerUrl = serverUrl.replace(
    /[^A-Za-z0-9.-]/g,
    character => `_${character.charCodeAt(0).toString(16)}`,
  );
  return `${safeServerUrl}_${teacher.id}`;
}
