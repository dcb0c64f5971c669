import {
  createMentionMatcher,
  findMentions,
  redactMentions,
} from '@noticebook/domain';
import countBy from 'lodash/countBy.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('createMentionMatcher', () => {
  it.each([
    ['Ada', 'Okafor', 'Shared with ADA.'],
    ['Ada', 'Okafor', 'Spoke to Mrs Okafor'],
    ['Ada', 'Okafor', 'Copied Ada’s tower'],
    ['Ada', 'Okafor', 'Copied Ada\u02BCs tower'],
    ['Ada', 'Okafor', '\u2764\uFE0FAda shared'],
    ['Ada', 'Okafor', '1\uFE0F\u20E3Ada went first'],
    ['Ada', 'Okafor', 'Pair: Bo/Ada—both keen'],
    ['Łukasz', '', 'lukasz went first'],
    ['Jose', '', 'Jose\u0301 went first'],
    ['Mia', "O'Neil", 'Ask Mr ONeil'],
    ['Mia', 'ONeil', 'Ask Mr O’Neil'],
    ['Mia', "O'Neil", 'Mr O’Neil’s visit'],
    ['Anne-Marie', '', 'Anne Marie read aloud'],
    ['Mary Jane', '', 'Mary read aloud'],
    ['Van', 'Tran', 'Van read aloud'],
    ['明', '李', '今天李明读了故事'],
    ['민준', '김', '민준이가 읽었다'],
  ])('finds %s %s in %j', (firstName, lastName, text) => {
    expect(createMentionMatcher([{ firstName, lastName }])(text)).toBe(true);
  });

  it.each([
    ['Ada', '', 'Adam found Canada'],
    ['Ana', '', 'Earned an A'],
    ['Don', '', 'They don’t agree'],
    ['Don', '', 'They don\u02BCt agree'],
    ['Mia', "O'Neil", "Ten o'clock"],
    ['Lotte', 'van der Berg', 'Drew a van'],
    ['Sam A.', '', 'Built a tower'],
    ['Wulan', '', '...'],
    ['Wulan', '', null],
  ])('does not find %s %s in %j', (firstName, lastName, text) => {
    expect(createMentionMatcher([{ firstName, lastName }])(text)).toBe(false);
  });
});

describe('findMentions', () => {
  const findStudentMentions = () =>
    findMentions(classroom.student, {
      evidence: classroom.records.list('evidence'),
      filings: classroom.records.list('filings'),
    });

  it('finds a note in the Inbox', async () => {
    const note = await classroom.addNote({ text: 'Ada helped.' });
    expect(findStudentMentions()).toEqual({ evidence: [note], filings: [] });
  });

  it("finds a caption on a classmate's filing", async () => {
    const filing = await classroom.addFiling({
      studentId: (await classroom.addStudent()).id,
      caption: 'With Ada',
    });
    expect(findStudentMentions()).toEqual({ evidence: [], filings: [filing] });
  });

  it("skips the student's own notes and captions", async () => {
    const note = await classroom.addNote({ text: 'Ada helped.' });
    await classroom.addFiling({ evidenceId: note.id, caption: 'Ada at work' });
    expect(findStudentMentions()).toEqual({ evidence: [], filings: [] });
  });
});

describe('redactMentions', () => {
  it.each([
    ['Ada', 'Okafor', 'With ADA Okafor, today', 'With …, today'],
    ['Ada', 'Okafor', 'Adapt Ada’s plan', 'Adapt …’s plan'],
    ['Ada', '', '\u2764\uFE0FAda\u02BCs plan', '\u2764\uFE0F…\u02BCs plan'],
    ['Łukasz', "O'Neil", 'lukasz and O’Neil and Oneil', '… and … and …'],
    ['Anne-Marie', 'de la Cruz', 'Marie de la Cruz de Lima', '… de Lima'],
    ['Don', '', "Don't tell Don", "Don't tell …"],
    ['Zoë', '', '🌱 Zo\u00ADe\u0308\nZoe', '🌱 …\n…'],
    ['小明', '李', '今天李小明和小红', '今天…和小红'],
  ])('replaces %s %s in %j', (firstName, lastName, text, expectedText) => {
    expect(redactMentions({ firstName, lastName }, text)).toBe(expectedText);
  });
});

describe("deleteStudent's redactRecordIds", () => {
  const text = 'With Ada';
  let mentioningRecords;

  beforeEach(async () => {
    const classmate = await classroom.addStudent({
      firstName: 'Ben',
      notes: text,
    });
    const studentId = classmate.id;
    const texts = { title: text, description: text };
    const activity = await classroom.addActivity(texts);
    mentioningRecords = [
      classmate,
      activity,
      await classroom.saveGrade(activity, { studentId, feedback: text }),
      await classroom.addGoal({ studentId, ...texts }),
      await classroom.addAnnouncement({ title: text, body: text }),
      await classroom.addModule({ title: text }),
      await classroom.addClass({ name: text }),
    ];
  });

  async function countTextsAfterDeletion(redactedRecords) {
    await classroom.run('deleteStudent', {
      id: classroom.student.id,
      redactRecordIds: redactedRecords.map(({ id }) => id),
    });
    return countBy(
      JSON.stringify(classroom.getSnapshot()).match(/With [^"]+/g),
    );
  }

  it('removes the name from every kind of text', async () => {
    expect(await countTextsAfterDeletion(mentioningRecords)).toEqual({
      'With …': 10,
    });
  });

  it('leaves unlisted records unchanged', async () => {
    expect(await countTextsAfterDeletion([mentioningRecords[0]])).toEqual({
      'With …': 1,
      'With Ada': 9,
    });
  });
});
