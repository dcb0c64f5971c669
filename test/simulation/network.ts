import assert from 'node:assert/strict';

const JSON_HEADERS = { 'content-type': 'application/json' };
const PORTAL_RESPONSE = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<!doctype html><title>Guest Wi-Fi</title>',
};
const SERVER_ERROR_RESPONSE = {
  status: 500,
  headers: JSON_HEADERS,
  body: '{"error":{"code":"internal","message":"Internal server error"}}',
};
const MAX_CONSECUTIVE_REQUEST_COUNT = 500;

export function classifyRequest({ method, path }) {
  if (path.startsWith('/changes')) return 'pull';
  if (path.includes('/upload')) return 'upload';
  return method === 'GET' || path.startsWith('/auth/') ? 'other' : 'write';
}

function getToken({ headers }) {
  return headers.authorization?.replace('Bearer ', '');
}

function parseWrite({ method, path, headers, body }) {
  return {
    method,
    path,
    key: headers['idempotency-key'],
    body: JSON.parse(body),
  };
}

/** Carries requests to the real server, one at a time, and reports each to its teacher's ledger. */
export class Network {
  /** `{phone, request, faultName}` of the requests that reach the server later. Nobody receives their responses. */
  delayedRequests = [];
  #teachersByToken = new Map();

  constructor(world) {
    this.world = world;
  }

  getTeacher(request) {
    return this.#teachersByToken.get(getToken(request));
  }

  async createToken(teacher) {
    const token = await this.world.backend.callProcedure(
      'createSession',
      teacher.account.id,
    );
    this.#teachersByToken.set(token, teacher);
    return token;
  }

  /** Returns the action of a write that leaves a phone. */
  recordRequest(request) {
    if (classifyRequest(request) !== 'write') return undefined;
    return this.getTeacher(request).ledger.recordRequest(parseWrite(request));
  }

  async forwardRequest(request) {
    const { method, path } = request;
    if (path === '/auth/sign-in') return this.#signInWithoutPassword(request);
    const response = await this.world.backend.sendRequest(request);
    const { status } = response;
    const errorCode = status >= 400 ? JSON.parse(response.body).error.code : '';
    this.world.logStep('server', `${method} ${path}: ${status} ${errorCode}`);
    assert(status < 500, `${method} ${path} answered ${status}`);
    if (status === 401) return response;
    const ledger = this.getTeacher(request)?.ledger;
    const kind = classifyRequest(request);
    if (kind === 'write')
      await ledger.recordResponse(parseWrite(request), response);
    if (kind === 'upload')
      await ledger.recordUpload(path.split('/')[2], response);
    return response;
  }

  /** Sends a request as a third client of `teacher`, such as a school's script. */
  sendAsScript(teacher, { method = 'GET', path, body }) {
    return this.forwardRequest({
      method,
      path,
      headers: {
        ...JSON_HEADERS,
        authorization: `Bearer ${teacher.scriptToken}`,
      },
      body: JSON.stringify(body),
    });
  }

  deliverResponse(phone, request, response) {
    if (response.status === 401) {
      phone.rejectedToken = getToken(request);
      const isRevoked =
        JSON.parse(response.body).error.code === 'sessionRevoked';
      this.world.recordFault(
        phone,
        isRevoked ? '401, revoked' : '401, expired',
      );
    }
    return phone.run(() => request.respond(response));
  }

  deliverPortalPage(phone, request) {
    this.world.recordFault(phone, 'portal page', request.path);
    return this.deliverResponse(phone, request, PORTAL_RESPONSE);
  }

  /** Answers a request without a new fault. An action's `serverError` still applies. */
  async completeRequest(phone, request) {
    const serverError = this.recordRequest(request)?.serverError;
    if (serverError !== 'beforeCommit')
      request.response ??= await this.forwardRequest(request);
    if (!serverError)
      return this.deliverResponse(phone, request, request.response);
    this.world.recordFault(phone, 'write that always gets a 500', request.path);
    await this.deliverResponse(phone, request, SERVER_ERROR_RESPONSE);
  }

  /** Answers the phone's requests until it makes no more. */
  async completeRequests(phone) {
    for (let count = 0; phone.requests.length > 0; count++) {
      assert(
        count < MAX_CONSECUTIVE_REQUEST_COUNT,
        `${phone.platform} sends requests in an endless loop`,
      );
      await this.completeRequest(phone, phone.requests[0]);
    }
  }

  async forwardDelayedRequest(index) {
    const [{ phone, request, faultName }] = this.delayedRequests.splice(
      index,
      1,
    );
    const { status } = await this.forwardRequest(request);
    if (status !== 401) this.world.recordFault(phone, faultName, request.path);
  }

  /** Argon2 would cost more than the rest of a schedule. The session is a real one. */
  async #signInWithoutPassword({ body }) {
    const { email } = JSON.parse(body);
    const teacher = this.world.teachers.find(
      ({ account }) => account.email === email,
    );
    const token = await this.createToken(teacher);
    return {
      status: 200,
      headers: JSON_HEADERS,
      body: JSON.stringify({ token, teacher: teacher.account }),
    };
  }
}
