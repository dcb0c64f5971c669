import { listReminders, RESOURCES } from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom, NOW } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

const MONDAY = '2027-03-15T08:00:00.000Z';
const TUESDAY = '2027-03-16T08:00:00.000Z';

function listWorkspaceReminders() {
  const sources = Object.fromEntries(
    RESOURCES.map(resource => [resource, classroom.records.list(resource)]),
  );
  return listReminders(sources, NOW);
}

describe('reminders', () => {
  it('list due dates and scheduled announcements, earliest first', async () => {
    const activity = await classroom.addActivity({ dueAt: TUESDAY });
    const announcement = await classroom.addAnnouncement({ publishAt: MONDAY });
    const classFields = {
      classId: classroom.schoolClass.id,
      className: 'Year 3 Science',
    };
    expect(listWorkspaceReminders()).toEqual([
      {
        ...classFields,
        kind: 'announcementScheduled',
        recordId: announcement.id,
        at: MONDAY,
        title: 'Garden visit',
      },
      {
        ...classFields,
        kind: 'activityDue',
        recordId: activity.id,
        at: TUESDAY,
        title: 'Bean diary',
      },
    ]);
  });

  it.each([null, NOW])('skip an activity due at %s', async dueAt => {
    await classroom.addActivity({ dueAt });
    expect(listWorkspaceReminders()).toEqual([]);
  });

  it('skip a draft', async () => {
    await classroom.addAnnouncement({ status: 'draft', publishAt: MONDAY });
    expect(listWorkspaceReminders()).toEqual([]);
  });

  it('skip an archived class', async () => {
    await classroom.addActivity({ dueAt: MONDAY });
    await classroom.run('updateClass', {
      id: classroom.schoolClass.id,
      archived: true,
    });
    expect(listWorkspaceReminders()).toEqual([]);
  });

  it('omit a title that names a student', async () => {
    await classroom.addActivity({ title: 'Ada’s reading plan', dueAt: MONDAY });
    expect(listWorkspaceReminders()).toMatchObject([{ title: null }]);
  });

  it('omit a class name that names a student', async () => {
    await classroom.addActivity({ dueAt: MONDAY });
    await classroom.run('updateClass', {
      id: classroom.schoolClass.id,
      name: 'Okafor tutoring',
    });
    expect(listWorkspaceReminders()).toMatchObject([{ className: null }]);
  });
});
