import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError } from '../http/httpError';
import type { TeacherWorkspace } from '../records/teacherWorkspace';
import { resumeSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route needs no bearer token. */
    isPublic?: boolean;
  }
  interface FastifyInstance {
    /** Sets `request.session` and `request.workspace`, or throws a 401. */
    authenticate(request: FastifyRequest): Promise<void>;
  }
  interface FastifyRequest {
    /** Undefined on a public route until it calls `authenticate`. */
    session: Session;
    /** The signed-in teacher's records. Set together with `session`. */
    workspace: TeacherWorkspace;
  }
}

function getBearerToken({ headers }: FastifyRequest): string {
  const token = headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token) return token;
  throw new HttpError(
    401,
    'unauthenticated',
    'Authorization: expected "Bearer" and a token from /auth/sign-in',
  );
}

/** Requires a bearer token on every route that does not set `config.isPublic`. */
export function registerAuthentication(app: FastifyInstance): void {
  app.decorateRequest('session');
  app.decorateRequest('workspace');
  app.decorate('authenticate', async (request: FastifyRequest) => {
    request.session = await resumeSession(
      app.database,
      getBearerToken(request),
    );
    request.workspace = app.workspaces.open(request.session.teacherId);
  });
  app.addHook('onRequest', async request => {
    if (!request.is404 && !request.routeOptions.config.isPublic)
      await app.authenticate(request);
  });
}
