import {
  isRosterErrorCode,
  ROSTER_LIMITS,
  RosterError,
  rosterTablesSchema,
  type RosterTables,
} from '@noticebook/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { ApiClient } from '../api/apiClient';
import { unwrapResult } from '../api/apiResult';
import { withSystemSheet } from '../lock/systemSheets';
import type { FileTransfers } from '../media/deviceTypes';
import { postFile } from '../media/postFile';
import { releaseDocument } from './releaseDocument';

const responseSchema = z.object({ tables: rosterTablesSchema });

export interface RosterSource {
  /** Undefined for pasted text. */
  fileName?: string;
  tables: RosterTables;
}

/**
 * Lets the user pick a file, has the server read it, and deletes the local copy. Undefined if the
 * user cancels. Throws a `RosterError` or an `ApiError`.
 */
export async function pickRosterFile(
  api: ApiClient,
  transfers: FileTransfers,
  signal: AbortSignal,
): Promise<RosterSource | undefined> {
  // No `type` filter, because Android's providers give CSV files many different media types.
  const { assets } = await withSystemSheet(() =>
    getDocumentAsync({
      base64: false,
      // iOS already hands over a copy, which a second copy would leave behind.
      copyToCacheDirectory: Platform.OS !== 'ios',
    }),
  );
  const document = assets?.[0];
  if (!document) return undefined;
  const { uri, name, size = 0 } = document;
  try {
    if (size > ROSTER_LIMITS.fileBytes) throw new RosterError('rosterTooLarge');
    const result = await postFile(api, transfers, {
      path: '/rosters/preview',
      fieldName: 'file',
      uri,
      isInteractive: true,
      signal,
      responseSchema,
    });
    if (result.kind === 'refused' && isRosterErrorCode(result.error.code))
      throw new RosterError(result.error.code, result.error.row);
    return { fileName: name, tables: unwrapResult(result).tables };
  } finally {
    releaseDocument(uri);
  }
}
