import type { ApiErrorBody, WriteMethod } from '@noticebook/domain';
import { create, type ApisauceInstance } from 'apisauce';
import { z } from 'zod';
import {
  classifyResponse,
  type ApiResult,
  type HttpResponse,
} from './apiResult';

const REQUEST_TIMEOUT_MS = 30_000;
const HEALTH_TIMEOUT_MS = 10_000;

const healthSchema = z.object({ status: z.literal('ok') });

export interface ApiClientOptions {
  serverUrl: string;
  token?: string;
  /** Called when the server rejects `token`. */
  onUnauthorized?: (error: ApiErrorBody) => void;
}

export interface ApiRequest<Data> {
  method: 'GET' | WriteMethod;
  path: string;
  query?: Record<string, string | number>;
  body?: unknown;
  headers?: Record<string, string>;
  responseSchema: z.ZodType<Data>;
  timeoutMs?: number;
}

/** The app's one HTTP client. Requests never throw: every outcome is an `ApiResult`. */
export class ApiClient {
  readonly serverUrl: string;
  /** For transfers that stream a file and so cannot use `request`. */
  readonly authHeaders: Record<string, string>;
  private readonly http: ApisauceInstance;
  private readonly abortController = new AbortController();
  private readonly onUnauthorized: ApiClientOptions['onUnauthorized'];

  constructor({ serverUrl, token, onUnauthorized }: ApiClientOptions) {
    this.serverUrl = serverUrl;
    this.authHeaders = token ? { authorization: `Bearer ${token}` } : {};
    this.onUnauthorized = onUnauthorized;
    this.http = create({ baseURL: serverUrl, headers: this.authHeaders });
  }

  async request<Data>(request: ApiRequest<Data>): Promise<ApiResult<Data>> {
    const { status, data, headers } = await this.http.any({
      method: request.method,
      url: request.path,
      params: request.query,
      data: request.body,
      headers: request.headers,
      timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
      signal: this.abortController.signal,
    });
    if (!status) return { kind: 'unreachable' };
    return this.handleResponse(
      { status, body: data, headers: headers ?? {} },
      request.responseSchema,
    );
  }

  /** Classifies a response and reports a rejected token. File transfers pass their responses here. */
  handleResponse<Data>(
    response: HttpResponse,
    responseSchema: z.ZodType<Data>,
  ): ApiResult<Data> {
    if (this.abortController.signal.aborted) return { kind: 'unreachable' };
    const result = classifyResponse(response, responseSchema);
    if (result.kind === 'unauthorized') this.onUnauthorized?.(result.error);
    return result;
  }

  /** Whether our server and its database answer. Tells a failing request from a missing connection. */
  async checkHealth(): Promise<boolean> {
    const result = await this.request({
      method: 'GET',
      path: '/health',
      responseSchema: healthSchema,
      timeoutMs: HEALTH_TIMEOUT_MS,
    });
    return result.kind === 'ok';
  }

  /** Aborts the requests in flight. They and all later ones end as `unreachable`. */
  close(): void {
    this.abortController.abort();
  }
}
