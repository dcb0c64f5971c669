import { create } from 'apisauce';
import once from 'lodash/once';
import type { FileTransfers } from '../deviceTypes';
import { createObjectUrl, readBlob } from './objectUrls';

/** Uses XMLHttpRequest, which streams a blob from disk and, unlike `fetch`, reports upload progress. */
const getHttpClient = once(() => create({ baseURL: undefined }));

export const fileTransfers: FileTransfers = {
  async uploadFile({
    url,
    headers,
    fieldName,
    uri,
    range,
    signal,
    onProgress,
  }) {
    const blob = await readBlob(uri);
    const form = new FormData();
    form.append(
      fieldName,
      range ? blob.slice(range.offset, range.offset + range.length) : blob,
      fieldName,
    );
    const { status, data, problem } = await getHttpClient().post<string>(
      url,
      form,
      {
        // With its default content type, apisauce would send the form as JSON.
        headers: { ...headers, 'Content-Type': 'multipart/form-data' },
        responseType: 'text',
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
    );
    if (!status) throw new Error(`The upload got no response: ${problem}`);
    return { status, body: data ?? '' };
  },

  async downloadFile({ url, sizeBytes, signal, onProgress }) {
    const { ok, data, status } = await getHttpClient().get<Blob>(
      url,
      undefined,
      {
        responseType: 'blob',
        signal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded / sizeBytes),
      },
    );
    if (ok && data?.size === sizeBytes) return createObjectUrl(data);
    throw new Error(
      `Download of ${sizeBytes} bytes ended with status ${status} and ${data?.size} bytes`,
    );
  },
};
