import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { UPLOAD_LIMITS } from '@noticebook/domain';
import { CompiledQuery } from 'kysely';
import camelCase from 'lodash/camelCase.js';
import mapValues from 'lodash/mapValues.js';
import merge from 'lodash/merge.js';
import { createOneDeletionOfEach, createOneOfEach } from '../apiRecords';
import { LOG_MARKER } from '../bundledServer';
import { createUploadedEvidence, uploadFiles } from '../mediaApi';
import { createPhotoBytes, createVideoBytes } from '../mediaSamples';
import { backUpTeacherRows } from '../teacherBackup';
import { listAlternatives } from './routeList';

const SOURCE_PATH = 'test/support/routes/validRequests.ts';
const VIDEO_BYTES = createVideoBytes(UPLOAD_LIMITS.minPartBytes);
const FIRST_PART_QUERY = { offset: 0, size: 2 * VIDEO_BYTES.length };

/** Maps the word before `Id` or `Ids` in a field's name to a key of a workspace's `ids`. */
const ID_KINDS = {
  activity: 'activities',
  class: 'classes',
  confirmed: 'filings',
  evidence: 'evidence',
  filing: 'filings',
  goal: 'goals',
  matrix: 'matrices',
  module: 'modules',
  record: 'activities',
  replaces: 'matrices',
  student: 'students',
  upload: 'uploads',
};

/** By operation id: what `:id` names, where that is not the preceding path segment. */
const PATH_ID_KINDS = {
  recordTrial: 'filings',
  rollOverClass: 'classes',
  deleteRollover: 'classes',
  getMedia: 'photos',
  getThumbnail: 'photos',
  getMediaUrl: 'photos',
  uploadMedia: 'videos',
  getUploadStatus: 'videos',
};

/** Valid text for the fields that have a format. */
const TEXT_VALUES = { colour: '#0B5FFF', code: '12345678', timeZone: 'UTC' };

const TRIAL_FIELDS = { purpose: 'goalTrial', trialMet: true };

/** By operation id: what a request needs beyond its schema. `path` is the field under test. */
const REQUEST_OVERRIDES = {
  signIn: ({ account: { password } }) => ({ body: { password } }),
  changePassword: ({ account: { password } }) => ({
    body: { currentPassword: password },
  }),
  createFilings: (_workspace, path) =>
    path.includes('goalIds') && {
      body: path.includes('items') ? { items: [TRIAL_FIELDS] } : TRIAL_FIELDS,
    },
  updateFiling: (_workspace, path) =>
    path.includes('goalIds') && { body: TRIAL_FIELDS },
  deleteRollover: ({ ids }, path) =>
    !path.includes('confirmedIds') && { body: { confirmedIds: [ids.filings] } },
  previewRoster: () => ({ file: new Blob([`Name\n${LOG_MARKER}`]) }),
  uploadMedia: ({ ids }, [location]) => ({
    file: new Blob([VIDEO_BYTES]),
    query:
      location === 'query'
        ? { uploadId: ids.uploads, ...FIRST_PART_QUERY }
        : {},
  }),
};

export const OVERRIDE_HINT = `The generated request must succeed. Add what it needs to REQUEST_OVERRIDES in ${SOURCE_PATH}`;

/** A new teacher who owns one of everything that an id can name. */
export async function createWorkspace(server) {
  const account = await server.addTeacher();
  const client = await server.signIn(account);
  const photo = await createPhotoBytes();
  const records = await createOneOfEach(client);
  const createPhoto = () =>
    createUploadedEvidence(client, 'photo', { file: photo, thumbnail: photo });
  const ids = mapValues(
    {
      ...records,
      ...(await createOneDeletionOfEach(
        client,
        records.students.id,
        await createPhoto(),
      )),
      photos: await createPhoto(),
      videos: await client.create('/evidence', { kind: 'video' }),
      uploads: { id: randomUUID() },
      devices: (await client.get('/account/devices')).body.items[0],
    },
    'id',
  );
  await uploadFiles(
    client,
    ids.videos,
    { file: VIDEO_BYTES },
    { uploadId: ids.uploads, ...FIRST_PART_QUERY },
  );
  // Only an archived class can be deleted.
  await client.patch(`/classes/${ids.classes}`, { archived: true });

  const { database } = server.app;
  const runQuery = async (text, values) =>
    (await database.executeQuery(CompiledQuery.raw(text, values))).rows;
  const backup = await backUpTeacherRows(runQuery, account.id);
  const deletedPhotoDirectory = join(
    server.mediaDirectory,
    account.id,
    ids.deletedEvidence,
  );
  const deletedPhotoNames = await readdir(deletedPhotoDirectory);

  async function restorePurgedFiles() {
    if (existsSync(deletedPhotoDirectory)) return;
    await mkdir(deletedPhotoDirectory, { recursive: true });
    for (const name of deletedPhotoNames)
      await writeFile(join(deletedPhotoDirectory, name), photo);
  }

  const credentials = await database
    .selectFrom('teachers')
    .select('password_hash')
    .where('id', '=', account.id)
    .executeTakeFirstOrThrow();

  return {
    account,
    client,
    ids,

    /** Undoes every change to the records, the password and the session. */
    async reset() {
      await backup.restore();
      await restorePurgedFiles();
      await database
        .updateTable('teachers')
        .set(credentials)
        .where('id', '=', account.id)
        .execute();
      await database
        .updateTable('sessions')
        .set({ revoked_at: null })
        .where('teacher_id', '=', account.id)
        .execute();
    },
  };
}

function getFieldName(path) {
  return path.findLast(key => typeof key === 'string');
}

function getIdKind({ url, operationId, resource }, path) {
  const fieldName = getFieldName(path);
  // In Recently deleted, a route's own ids name deleted records.
  if (url.startsWith('/deleted-') && path[0] !== 'query')
    return camelCase(url.split('/')[1]);
  if (fieldName !== 'id')
    return ID_KINDS[fieldName.match(/([A-Z]?[a-z]+)Ids?$/)?.[1].toLowerCase()];
  if (path[0] === 'params')
    return PATH_ID_KINDS[operationId] ?? url.match(/([^/]+)\/:id/)[1];
  return path.includes('newStudents') ? 'students' : resource;
}

/** The id in `workspace` of the kind that the field at `path` holds. */
export function getExistingId(route, { ids }, path) {
  const kind = getIdKind(route, path);
  if (kind in ids) return ids[kind];
  throw new Error(
    `${route.name}: no id is known for ${path.join('.')}. Add it to createWorkspace and ID_KINDS in ${SOURCE_PATH}`,
  );
}

/** The smallest request that `route` accepts in `workspace`, with a value at `targetPath` too. */
export function buildValidRequest(route, workspace, targetPath = []) {
  const isOnTargetPath = path =>
    path.every((key, index) => key === targetPath[index]);

  function buildText({ format, minLength = 0 }, path) {
    const fieldName = getFieldName(path);
    if (format === 'uuid') {
      const isNewId = path[0] === 'body' && fieldName === 'id';
      return isNewId ? randomUUID() : getExistingId(route, workspace, path);
    }
    if (format === 'date-time') return '2025-03-03T09:00:00.000Z';
    if (fieldName === 'email') return workspace.account.email;
    return TEXT_VALUES[fieldName] ?? LOG_MARKER.padEnd(minLength, '.');
  }

  function buildObject({ properties = {}, required = [] }, path) {
    // JSON Schema does not express that a student needs one of two names.
    const requiredKeys = [...required, 'firstName'];
    return Object.fromEntries(
      Object.entries(properties)
        .filter(
          ([key]) =>
            requiredKeys.includes(key) || isOnTargetPath([...path, key]),
        )
        .map(([key, schema]) => [key, buildValue(schema, [...path, key])]),
    );
  }

  function buildValue(unionSchema, path) {
    const [schema] = listAlternatives(unionSchema);
    if (schema.enum) return schema.enum[0];
    switch (schema.type) {
      case 'object':
        return buildObject(schema, path);
      case 'array':
        return Array.from({ length: schema.minItems ?? 1 }, (_, index) =>
          buildValue(schema.items, [...path, index]),
        );
      case 'string':
        return buildText(schema, path);
      case 'boolean':
        return false;
      default:
        return schema.minimum ?? 1;
    }
  }

  return merge(
    buildValue(route.schema, []),
    REQUEST_OVERRIDES[route.operationId]?.(workspace, targetPath),
  );
}
