import { commands, compareModules, moduleSchema } from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('modules A, B and C', () => {
  let ids;
  beforeEach(async () => {
    ids = {};
    for (const title of ['A', 'B', 'C'])
      ids[title] = (await classroom.addModule({ title })).id;
  });

  const listTitles = () =>
    classroom.records
      .list('modules')
      .sort(compareModules)
      .map(({ title }) => title);
  const reorderModules = moduleIds =>
    classroom.execute(commands.reorderModules, {
      id: classroom.schoolClass.id,
      moduleIds,
    });

  it('are listed in order of creation', () => {
    expect(
      classroom.records.list('modules').map(({ position }) => position),
    ).toEqual([0, 1, 2]);
  });

  it('are reordered to C, A, B', async () => {
    await reorderModules([ids.C, ids.A, ids.B]);
    expect(listTitles()).toEqual(['C', 'A', 'B']);
  });

  it('follow the listed modules when an order omits them', async () => {
    await reorderModules([ids.C]);
    expect(listTitles()).toEqual(['C', 'A', 'B']);
  });

  it('are reordered by a list that names a deleted module', async () => {
    await classroom.run('deleteModule', { id: ids.B });
    await reorderModules([ids.C, ids.B, ids.A]);
    expect(listTitles()).toEqual(['C', 'A']);
  });

  it('are rewritten only where the position changes', async () => {
    const { changes } = await reorderModules([ids.A, ids.C, ids.B]);
    expect(changes.map(({ id }) => id)).toEqual([ids.C, ids.B]);
  });

  it("cannot be ordered with another class's module", async () => {
    const foreignModule = await classroom.addModule({
      classId: (await classroom.addClass()).id,
    });
    await expect(reorderModules([foreignModule.id])).rejects.toMatchObject({
      code: 'moduleMismatch',
    });
  });

  it('keep their position when renamed and published', async () => {
    const edit = { id: ids.B, title: 'Light', published: true };
    expect(await classroom.run('updateModule', edit)).toMatchObject({
      ...edit,
      position: 1,
    });
  });

  it('detach their activities when deleted', async () => {
    const activity = await classroom.addActivity({ moduleId: ids.A });
    await classroom.run('deleteModule', { id: ids.A });
    expect(classroom.reload('activities', activity)).toEqual({
      ...activity,
      moduleId: null,
    });
  });
});

it('gives a valid position to a module added after the highest position', async () => {
  await classroom.addModule({ position: 1_000_000 });
  expect(moduleSchema.safeParse(await classroom.addModule()).success).toBe(
    true,
  );
});
