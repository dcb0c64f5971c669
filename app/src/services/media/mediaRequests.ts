import {
  getResourcePath,
  signedUrlResponseSchema,
  uploadResponseSchema,
  type MediaResource,
  type MediaVariant,
  type SignedUrlResponse,
  type UploadResponse,
} from '@noticebook/domain';
import type { ApiClient } from '../api/apiClient';
import type { ApiResult } from '../api/apiResult';
import type { FileRange, FileTransfers, UploadRequest } from './deviceTypes';
import { postFile } from './postFile';
import { runWithStallTimeout } from './stallTimeout';

export type UploadResult = ApiResult<UploadResponse> & { httpStatus?: number };

interface FileUpload extends Pick<
  UploadRequest,
  'fieldName' | 'uri' | 'signal'
> {
  part?: FileRange & { fileBytes: number };
  onProgress?: UploadRequest['onProgress'];
}

/** The server's media routes. Every response passes through the API client, which handles a 401. */
export class MediaRequests {
  constructor(
    private readonly api: ApiClient,
    private readonly transfers: FileTransfers,
  ) {}

  /** A capture's file never changes, so its evidence id serves as the `uploadId`. */
  fetchUploadStatus(evidenceId: string): Promise<UploadResult> {
    return this.api.request({
      method: 'GET',
      path: `/evidence/${evidenceId}/upload`,
      query: { uploadId: evidenceId },
      responseSchema: uploadResponseSchema,
    });
  }

  uploadFile(
    evidenceId: string,
    { part, ...upload }: FileUpload,
  ): Promise<UploadResult> {
    const query = part
      ? `?uploadId=${evidenceId}&offset=${part.offset}&size=${part.fileBytes}`
      : '';
    return postFile(this.api, this.transfers, {
      ...upload,
      path: `/evidence/${evidenceId}/upload${query}`,
      range: part,
      responseSchema: uploadResponseSchema,
    });
  }

  fetchSignedUrl(
    resource: MediaResource,
    evidenceId: string,
    variant: MediaVariant,
  ): Promise<ApiResult<SignedUrlResponse>> {
    return this.api.request({
      method: 'GET',
      path: `${getResourcePath(resource)}/${evidenceId}/media-url`,
      query: { variant },
      responseSchema: signedUrlResponseSchema,
    });
  }

  resolveSignedUrl({ path }: SignedUrlResponse): string {
    return this.api.serverUrl + path;
  }

  /** Returns the URI of a temporary file, or undefined if the transfer failed. */
  downloadFile(
    signedUrl: SignedUrlResponse,
    signal: AbortSignal,
  ): Promise<string | undefined> {
    const url = this.resolveSignedUrl(signedUrl);
    return runWithStallTimeout({ signal }, controls =>
      this.transfers.downloadFile({
        url,
        sizeBytes: signedUrl.sizeBytes,
        ...controls,
      }),
    ).catch(() => undefined);
  }
}
