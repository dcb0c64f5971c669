import {
  buildImportCalls,
  LIMITS,
  ROSTER_LIMITS,
  RosterError,
  type RosterMatch,
  type SchoolClass,
  type Student,
} from '@noticebook/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import {
  pickRosterFile,
  type RosterSource,
} from '@/services/rosters/rosterFile';
import { useDescribeError } from '../errors';
import { useServices } from '../session';
import { useRecords, useWorkspace } from '../workspace';

/** What a roster is matched against. */
export interface RosterRecords {
  students: Student[];
  activeClasses: SchoolClass[];
}

export function useRosterRecords(): RosterRecords {
  return useRecords(['rosterRecords'], records => ({
    students: records.list('students'),
    activeClasses: records.find('classes', 'archived', false),
  }));
}

/** Picks and reads a roster file. Unmounting aborts the upload. */
export function useRosterFile(): UseMutationResult<
  RosterSource | undefined,
  Error,
  void
> {
  const { api } = useWorkspace();
  const { media } = useServices();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return useMutation({
    mutationFn() {
      controllerRef.current = new AbortController();
      return pickRosterFile(api, media.transfers, controllerRef.current.signal);
    },
    // The result holds columns that must not outlive the screen.
    gcTime: 0,
  });
}

/** Returns a function that saves `matches` to the outbox, batch by batch. New classes get `term`. */
export function useImportRoster(
  term: string,
): (matches: RosterMatch[]) => Promise<void> {
  const { store, sync } = useWorkspace();
  const { generateId } = useServices();
  const mutation = useMutation({
    async mutationFn(matches: RosterMatch[]) {
      const now = new Date().toISOString();
      for (const call of buildImportCalls(matches, term, { generateId, now }))
        await store.execute(call);
    },
    onSettled: () => void sync.requestSync(),
  });
  return mutation.mutateAsync;
}

/** As `useDescribeError`, and formats a `RosterError` too. */
export function useDescribeRosterError(): (error: unknown) => string {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  return error =>
    error instanceof RosterError
      ? t(`rosters.errors.${error.code}`, {
          row: error.row,
          rowLimit: LIMITS.rosterRowCount,
          megabytes: ROSTER_LIMITS.fileBytes / 2 ** 20,
        })
      : describeError(error);
}
