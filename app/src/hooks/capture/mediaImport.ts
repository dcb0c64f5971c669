import { useRef, useState } from 'react';
import { filePicker } from '@/services/mediaImport/filePicker';
import { importFile } from '@/services/mediaImport/importFile';
import type {
  ImportFailureReason,
  PickedFile,
} from '@/services/mediaImport/types';
import { useServices } from '../session';
import { useUnloadWarning } from '../platform/unloadWarning';
import { useWorkspace } from '../workspace';

export interface ImportReport {
  evidenceIds: string[];
  failures: {
    /** The file's position in the selection, from 1. */
    number: number;
    name: string | undefined;
    reason: ImportFailureReason;
  }[];
}

type ImportState =
  | { status: 'idle' | 'picking' }
  | { status: 'importing'; number: number; total: number };

interface MediaImport {
  state: ImportState;
  /** Opens the picker and imports the selection. Resolves to undefined if the picker fails. */
  startImport(): Promise<ImportReport | undefined>;
  /** Skips the files after the current one. */
  stopImport(): void;
}

export function useMediaImport(): MediaImport {
  const { media } = useWorkspace();
  const {
    generateId,
    media: { images },
  } = useServices();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const isStoppedRef = useRef(false);
  useUnloadWarning(state.status === 'importing');

  // One at a time, because a decoded photo takes up to several hundred megabytes.
  async function importFiles(files: PickedFile[]): Promise<ImportReport> {
    const report: ImportReport = { evidenceIds: [], failures: [] };
    for (const [index, file] of files.entries()) {
      if (isStoppedRef.current) break;
      const number = index + 1;
      setState({ status: 'importing', number, total: files.length });
      const outcome = await importFile(file, { media, images, generateId });
      if (outcome.status === 'imported')
        report.evidenceIds.push(outcome.evidenceId);
      else
        report.failures.push({
          number,
          name: file.name,
          reason: outcome.reason,
        });
    }
    return report;
  }

  return {
    state,
    async startImport() {
      isStoppedRef.current = false;
      setState({ status: 'picking' });
      const files = await filePicker.pickFiles().catch(() => undefined);
      try {
        return files && (await importFiles(files));
      } finally {
        setState({ status: 'idle' });
        filePicker.releaseFiles(files ?? []);
      }
    },
    stopImport() {
      isStoppedRef.current = true;
    },
  };
}
