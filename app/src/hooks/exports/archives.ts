import {
  signedUrlResponseSchema,
  type DisclosureOptions,
} from '@noticebook/domain';
import { getCalendars } from 'expo-localization';
import mapValues from 'lodash/mapValues';
import { getRegion } from '@/locales/region';
import { useTranslation } from '@/locales/useTranslation';
import { unwrapResult } from '@/services/api/apiResult';
import { fetchArchive } from '@/services/archives/fetchArchive';
import type { TransferControls } from '@/services/media/deviceTypes';
import { exportFile } from './exports';
import { useWorkspace } from '../workspace';

export interface ArchiveRequest {
  /** For the file's name. */
  title: string;
  /** Omitted for the whole workspace. */
  studentId?: string;
  options?: DisclosureOptions;
}

/** Returns a function that sends waiting changes, then hands the server's ZIP to the teacher. */
export function useExportArchive(): (
  request: ArchiveRequest,
  controls: TransferControls,
) => Promise<void> {
  const { i18n } = useTranslation();
  const { api, sync } = useWorkspace();
  return async ({ title, studentId, options }, controls) => {
    await sync.requestSync();
    const region = getRegion(i18n.language);
    const { path, sizeBytes } = unwrapResult(
      await api.request({
        method: 'GET',
        path: studentId ? `/students/${studentId}/export-url` : '/export-url',
        query: {
          ...mapValues(options, String),
          language: i18n.language,
          ...(region && { region }),
          timeZone: getCalendars()[0].timeZone ?? 'UTC',
        },
        responseSchema: signedUrlResponseSchema,
      }),
    );
    if (controls.signal.aborted) return;
    const uri = await fetchArchive({
      ...controls,
      url: api.serverUrl + path,
      mediaBytes: sizeBytes,
    });
    await exportFile({ title, extension: 'zip', content: { uri } });
  };
}
