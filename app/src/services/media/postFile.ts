import type { z } from 'zod';
import type { ApiClient } from '../api/apiClient';
import type { ApiResult } from '../api/apiResult';
import type { FileTransfers, UploadRequest } from './deviceTypes';
import { runWithStallTimeout } from './stallTimeout';

interface FilePost<Data> extends Pick<
  UploadRequest,
  'fieldName' | 'uri' | 'range' | 'isInteractive' | 'signal'
> {
  path: string;
  responseSchema: z.ZodType<Data>;
  onProgress?: UploadRequest['onProgress'];
}

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Posts a local file as a multipart form. The response passes through `api`, which handles a 401. */
export async function postFile<Data>(
  api: ApiClient,
  transfers: FileTransfers,
  request: FilePost<Data>,
): Promise<ApiResult<Data> & { httpStatus?: number }> {
  const { path, fieldName, uri, range, isInteractive, responseSchema } =
    request;
  const response = await runWithStallTimeout(request, controls =>
    transfers.uploadFile({
      url: api.serverUrl + path,
      headers: api.authHeaders,
      fieldName,
      uri,
      range,
      isInteractive,
      ...controls,
    }),
  ).catch(() => undefined);
  if (!response) return { kind: 'unreachable' };
  const { status, body } = response;
  const result = api.handleResponse(
    { status, body: parseBody(body), headers: {} },
    responseSchema,
  );
  return { ...result, httpStatus: status };
}
