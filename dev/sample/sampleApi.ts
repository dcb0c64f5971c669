import {
  buildCommandRequest,
  type CommandCall,
  type CommandInput,
  type CommandName,
} from '@noticebook/domain';

/** The part of the REST API that seeding uses. Any refusal throws. */
export class SampleApi {
  private readonly apiUrl: string;
  private readonly token: string;

  constructor(apiUrl: string, token: string) {
    this.apiUrl = apiUrl;
    this.token = token;
  }

  async hasClasses(): Promise<boolean> {
    const page = await this.sendRequest<{ items: unknown[] }>(
      '/classes?limit=1',
      { method: 'GET' },
    );
    return page.items.length > 0;
  }

  /** Sends a command and returns the id of the record in its response. */
  async sendCommand<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
  ): Promise<string> {
    const { method, path, body } = buildCommandRequest({
      name,
      input,
    } as CommandCall);
    const record = await this.sendRequest<{ id: string }>(path, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return record.id;
  }

  async uploadFiles(
    evidenceId: string,
    files: Record<string, Blob>,
  ): Promise<void> {
    const body = new FormData();
    for (const [field, file] of Object.entries(files)) body.set(field, file);
    await this.sendRequest(`/evidence/${evidenceId}/upload`, {
      method: 'POST',
      body,
    });
  }

  private async sendRequest<Body>(
    path: string,
    request: RequestInit,
  ): Promise<Body> {
    const response = await fetch(new URL(path, this.apiUrl), {
      ...request,
      headers: { ...request.headers, authorization: `Bearer ${this.token}` },
    });
    if (!response.ok)
      throw new Error(
        `${request.method} ${path} returned ${response.status}: ${await response.text()}`,
      );
    return response.json();
  }
}
