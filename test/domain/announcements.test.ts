import { publishDueAnnouncementsCommand } from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom, NOW } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

const PAST = '2027-03-01T08:00:00.000Z';
const FUTURE = '2027-03-15T12:00:00.000Z';

describe('creating an announcement', () => {
  it.each([
    [{ status: 'draft' }, { status: 'draft', publishAt: null }],
    [
      { status: 'draft', publishAt: PAST },
      { status: 'draft', publishAt: PAST },
    ],
    [{}, { status: 'published', publishAt: NOW }],
    [{ publishAt: FUTURE }, { status: 'scheduled', publishAt: FUTURE }],
    [
      { status: 'scheduled', publishAt: PAST },
      { status: 'published', publishAt: PAST },
    ],
    [
      { status: 'published', publishAt: FUTURE },
      { status: 'published', publishAt: NOW },
    ],
  ])('stores %j as %j', async (fields, expectedFields) => {
    expect(await classroom.addAnnouncement(fields)).toMatchObject(
      expectedFields,
    );
  });

  it('stores a New York time after the clock change as UTC', async () => {
    const announcement = await classroom.addAnnouncement({
      publishAt: '2027-03-15T08:00:00-04:00',
    });
    expect(announcement.publishAt).toBe('2027-03-15T12:00:00.000Z');
  });
});

describe('editing an announcement', () => {
  it('keeps the status and time of a published one', async () => {
    const announcement = await classroom.addAnnouncement({ publishAt: PAST });
    const edit = {
      id: announcement.id,
      body: 'Bring hats.',
      status: 'draft',
      publishAt: FUTURE,
    };
    expect(await classroom.run('updateAnnouncement', edit)).toEqual({
      ...announcement,
      body: 'Bring hats.',
    });
  });

  it('returns a scheduled one to draft', async () => {
    const { id } = await classroom.addAnnouncement({ publishAt: FUTURE });
    expect(
      (await classroom.run('updateAnnouncement', { id, status: 'draft' }))
        .status,
    ).toBe('draft');
  });

  it.each([PAST, FUTURE])(
    'dates a draft saved for %s at the time of publishing',
    async publishAt => {
      const { id } = await classroom.addAnnouncement({
        status: 'draft',
        publishAt,
      });
      expect(
        (await classroom.run('updateAnnouncement', { id, status: 'published' }))
          .publishAt,
      ).toBe(NOW);
    },
  );
});

describe('publishing due announcements', () => {
  async function getStatusAt(now, fields) {
    const announcement = await classroom.addAnnouncement({
      publishAt: FUTURE,
      ...fields,
    });
    classroom.now = now;
    await classroom.execute(publishDueAnnouncementsCommand, {});
    return classroom.reload('announcements', announcement).status;
  }

  it('publishes at publishAt', async () => {
    expect(await getStatusAt(FUTURE, { status: 'scheduled' })).toBe(
      'published',
    );
  });

  it('publishes nothing early', async () => {
    expect(
      await getStatusAt('2027-03-15T11:59:59.999Z', { status: 'scheduled' }),
    ).toBe('scheduled');
  });

  it('never publishes a draft', async () => {
    expect(await getStatusAt(FUTURE, { status: 'draft' })).toBe('draft');
  });
});

it('deletes an announcement', async () => {
  await classroom.run('deleteAnnouncement', await classroom.addAnnouncement());
  expect(classroom.records.list('announcements')).toEqual([]);
});
