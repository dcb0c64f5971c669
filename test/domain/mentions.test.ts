import { createMentionMatcher, findMentions } from '@noticebook/domain';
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
