// The server runs in a process of its own, so that the phones' clocks cannot affect it.
import { once } from 'node:events';
import { addTeacher } from '@noticebook/server';
import { sql } from 'kysely';
import { createSession } from '../../server/src/auth/sessions';
import { hashText } from '../../server/src/hashText';
import { startTestServer } from '../support/server';

/** The number of rows after which `GET /changes` ends a page. */
const PAGE_ROW_COUNT = 2000;
const FILLER_ID_PREFIX = '00000000-0000-0000-0000-';

const server = await startTestServer({ environment: { LOG_LEVEL: 'error' } });
const { database } = server.app;

const procedures = {
  addTeacher: email => addTeacher(database, { email, displayName: 'Teacher' }),
  createSession: teacherId =>
    createSession(database, {
      teacherId,
      method: 'password',
      deviceName: null,
    }).then(session => session.token),
  async expireSession(token) {
    await sql`
      update sessions set last_used_at = now() - interval '1 year'
      where token_hash = ${hashText(token)}`.execute(database);
  },
  async revokeSession(token) {
    await sql`
      update sessions set revoked_at = now()
      where token_hash = ${hashText(token)}`.execute(database);
  },
  /** Makes a page end at `version`, by adding removals of records that never existed. */
  async addPageBreak({ teacherId, version }) {
    await sql`
      insert into record_versions (teacher_id, version, resource, record_id)
      select ${teacherId}, ${version}, 'filings', (${FILLER_ID_PREFIX} || lpad(index::text, 12, '0'))::uuid
      from generate_series(1, ${PAGE_ROW_COUNT}) index`.execute(database);
  },
  async removePageBreak({ teacherId, version }) {
    await sql`
      delete from record_versions
      where teacher_id = ${teacherId} and version = ${version}
        and starts_with(record_id::text, ${FILLER_ID_PREFIX})`.execute(
      database,
    );
  },
};

process.on('message', ({ name, argument }) =>
  procedures[name](argument).then(
    result => process.send({ result }),
    error => process.send({ error: error.stack }),
  ),
);
// Ctrl-C ends the parent, whose exit disconnects this process, which then drops its database.
process.on('SIGINT', () => {});
if (process.connected) {
  process.send({ result: server.url });
  await once(process, 'disconnect');
}
await server.stop();
