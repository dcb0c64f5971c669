import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Starts the one server and database that all schedules of a run share. Calls must not overlap. */
export async function startBackend() {
  const child = fork(new URL('serverProcess.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  const exitController = new AbortController();
  const exited = once(child, 'exit').then(([exitCode]) =>
    exitController.abort(`The server exited with code ${exitCode}`),
  );

  async function receiveResult() {
    const [{ result, error }] = await once(child, 'message', {
      signal: exitController.signal,
    });
    if (error) throw new Error(error);
    return result;
  }

  const url = await receiveResult();
  const agent = new Agent({ keepAlive: true });
  return {
    url,
    /** Runs one of the `procedures` in serverProcess.ts. */
    callProcedure(name, argument) {
      child.send({ name, argument });
      return receiveResult();
    },
    async sendRequest({ method, path, headers, body = '' }) {
      const request = createRequest(url + path, {
        method,
        agent,
        headers: { ...headers, 'content-length': Buffer.byteLength(body) },
      });
      const [response] = await once(request.end(body), 'response');
      // The server may answer an upload, and close the connection, before it has read the body.
      request.on('error', () => {});
      return {
        status: response.statusCode,
        headers: response.headers,
        body: await buffer(response),
      };
    },
    async stop() {
      agent.destroy();
      child.disconnect();
      await exited;
    },
  };
}
