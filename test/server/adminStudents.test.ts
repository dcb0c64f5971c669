import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  createTemporaryPath,
  readAuditLog,
  runAdminCommand,
} from '../support/admin';
import { createFiledEvidence } from '../support/mediaApi';
import { createVideoBytes, hashBytes } from '../support/mediaSamples';
import { startTestServer } from '../support/server';
import { readStoredState } from '../support/storedState';

const server = await startTestServer();
afterAll(() => server.stop());

const runCommand = (...parameters) =>
  runAdminCommand(server.environment, ['student', ...parameters]);

/** A new teacher's record of the student with `externalId`, with one video. */
async function createStudentRecord(externalId, firstName = 'Zuleika') {
  const client = await server.createClient();
  const student = await client.create('/students', { firstName, externalId });
  const file = createVideoBytes();
  await createFiledEvidence(client, [student], 'video', { file });
  return { client, student, file };
}

async function createGroupVideo({ client, student }) {
  const classmate = await client.create('/students', { firstName: 'Ben' });
  const video = await createFiledEvidence(
    client,
    [student, classmate],
    'video',
    { file: createVideoBytes() },
  );
  return { classmate, video };
}

const readStates = records =>
  Promise.all(
    records.map(({ client }) => readStoredState(server, client.teacher.id)),
  );

let externalId;
let records;
beforeEach(async () => {
  externalId = `S-${randomUUID()}`;
  records = await Promise.all([
    createStudentRecord(externalId),
    createStudentRecord(externalId),
  ]);
});

test("student find lists each teacher's record of exactly that ID", async () => {
  await createStudentRecord(`${externalId}0`);
  const { stdout } = await runCommand('find', ` ${externalId.toUpperCase()} `);

  expect(stdout.trim().split('\n').slice(1).sort()).toEqual(
    records
      .map(
        ({ client, student }) =>
          `${student.id}\t${externalId}\t${client.teacher.email}\tZuleika`,
      )
      .sort(),
  );
});

test("student export writes each teacher's ZIP, without other children's media", async () => {
  await createGroupVideo(records[0]);
  const directory = await createTemporaryPath('export');
  await runCommand('export', externalId, directory);

  const mediaHashes = [];
  for (const fileName of await readdir(directory)) {
    const entries = unzipSync(await readFile(path.join(directory, fileName)), {
      filter: ({ name }) => name.startsWith('media/'),
    });
    mediaHashes.push(...Object.values(entries).map(hashBytes));
  }
  expect(mediaHashes.sort()).toEqual(
    records.map(({ file }) => hashBytes(file)).sort(),
  );
});

describe('student erase', () => {
  test("leaves no name, ID or file in any teacher's storage", async () => {
    expect((await runCommand('erase', externalId, '--yes')).exitCode).toBe(0);

    const states = await readStates(records);
    expect(JSON.stringify(states)).not.toMatch(
      new RegExp(`Zuleika|${externalId}`, 'i'),
    );
    expect(states.flatMap(state => state.files)).toEqual([]);
  });

  test('lists the shared items that remain', async () => {
    const { client } = records[0];
    const { classmate, video } = await createGroupVideo(records[0]);
    const note = await client.create('/evidence', {
      kind: 'text',
      text: 'Helped Zuleika',
    });
    await client.create('/filings', {
      evidenceId: note.id,
      studentId: classmate.id,
      caption: 'With Zuleika',
    });
    const { stdout } = await runCommand('erase', externalId, '--yes');

    expect(stdout.match(/^\t.*/gm).sort()).toEqual(
      [
        `\t${video.id}\t${video.capturedAt}\tvideo\talso filed to another student`,
        `\t${note.id}\t${note.capturedAt}\ttext\tits text mentions the name`,
        `\t${note.id}\t${note.capturedAt}\ttext\ta caption mentions the name`,
      ].sort(),
    );
  });

  test('lists evidence whose filing to the student was in Recently deleted', async () => {
    const { client } = records[0];
    const [filing] = (await client.get('/filings')).body.items;
    await client.delete(`/filings/${filing.id}`);
    const { stdout } = await runCommand('erase', externalId, '--yes');

    expect(stdout).toMatch(
      new RegExp(`${filing.evidenceId}.*formerly filed to the student`),
    );
  });

  describe("with a classmate's goal that mentions the name", () => {
    let goal;
    beforeEach(async () => {
      const { client } = records[0];
      goal = await client.create('/goals', {
        studentId: (await client.create('/students', { firstName: 'Ben' })).id,
        title: 'Takes turns with Zuleika',
        targetTrials: 3,
      });
    });

    test('lists the goal', async () => {
      const { stdout } = await runCommand('erase', externalId, '--yes');
      expect(stdout.match(/^\t.*/gm)).toEqual([
        `\t${goal.id}\t\tgoals\tthe name is in its title`,
      ]);
    });

    test('replaces the name given --remove-name', async () => {
      await runCommand('erase', externalId, '--yes', '--remove-name');
      const { body } = await records[0].client.get(`/goals/${goal.id}`);
      expect(body.title).toBe('Takes turns with …');
    });
  });

  test('changes nothing without --yes', async () => {
    const expectedStates = await readStates(records);
    expect((await runCommand('erase', externalId)).exitCode).toBe(2);
    expect(await readStates(records)).toEqual(expectedStates);
  });

  test('changes nothing if another child has the same ID', async () => {
    records.push(await createStudentRecord(externalId, 'Ben'));
    const expectedStates = await readStates(records);

    expect((await runCommand('erase', externalId, '--yes')).stderr).toContain(
      '2 different names',
    );
    expect(await readStates(records)).toEqual(expectedStates);
  });

  test('takes a record id, and erases that record only', async () => {
    await runCommand('erase', records[0].student.id, '--yes');
    const { stdout } = await runCommand('find', externalId);
    expect(stdout.match(/^[\da-f-]{36}/gm)).toEqual([records[1].student.id]);
  });

  test.each(['', '%'])('matches nobody with the ID %j', async id => {
    expect((await runCommand('erase', id, '--yes')).exitCode).toBe(3);
  });
});

test('finding, exporting and erasing are logged by record id', async () => {
  await runCommand('find', externalId);
  await runCommand('export', externalId, await createTemporaryPath('export'));
  await runCommand('erase', externalId, '--yes');

  const events = (await readAuditLog(server.environment)).filter(
    event => event.subjectId === records[0].student.id,
  );
  expect(events.map(event => event.action)).toEqual([
    'studentFound',
    'studentExported',
    'studentErased',
  ]);
});
