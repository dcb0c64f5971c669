import {
  calculateColumnAverage,
  calculateRowAverage,
  createBlankGrade,
  EXCUSED_CODE,
  findUnmatchedCanvasStudents,
  findUnmatchedStudents,
  formatCanvasCsv,
  formatMoodleCsv,
  formatSpreadsheetCsv,
  formatTrialsCsv,
  getMarkChange,
  getMarkStatus,
  selectColumns,
  suggestStudentKey,
} from '@noticebook/domain';
import { describe, expect, test } from 'vitest';
import { Classroom, NOW } from '../support/memoryWorkspace';

const YESTERDAY = '2027-03-11T15:00:00.000Z';
const TOMORROW = '2027-03-13T15:00:00.000Z';
const JORG = {
  id: 'jorg',
  firstName: 'Jörg',
  lastName: 'Weiß',
  externalId: '00123',
  email: 'jorg@school.example',
};
const WULAN = {
  id: 'wulan',
  firstName: 'Wulan',
  lastName: '',
  externalId: null,
  email: null,
};

function createColumn(title, maxPoints = 10, matrix = undefined) {
  return { activity: { id: title, title, maxPoints }, matrix };
}

function createGrade(fields) {
  return { ...createBlankGrade('activity', 'student'), ...fields };
}

function createRow(student, ...grades) {
  return {
    student,
    grades: grades.map(fields => fields && createGrade(fields)),
  };
}

function splitLines(csv) {
  return csv.split('\r\n').slice(0, -1);
}

const gradebook = {
  columns: [
    createColumn('Diary'),
    createColumn('Poster', 20),
    createColumn('Talk', null),
  ],
  rows: [
    createRow(
      JORG,
      { score: 7.5, feedback: '=1+1' },
      { score: 4, excused: true },
      { score: 3 },
    ),
    createRow(WULAN, { score: 0, feedback: '- good' }, { score: 16 }, null),
  ],
};

describe('cells', () => {
  test.each([
    ['missing', 'assignment', YESTERDAY, null],
    ['missing', 'assignment', YESTERDAY, { feedback: 'Bring it in' }],
    ['blank', 'assignment', TOMORROW, null],
    ['blank', 'assignment', null, null],
    ['blank', 'activity', YESTERDAY, null],
    ['submitted', 'assignment', YESTERDAY, { status: 'submitted' }],
    ['excused', 'assignment', YESTERDAY, { excused: true }],
    ['scored', 'assignment', YESTERDAY, { status: 'graded', score: 0 }],
    ['rated', 'assignment', YESTERDAY, { status: 'graded' }],
  ])(
    '%s: an %s due %s with grade %j',
    (expectedStatus, type, dueAt, fields) => {
      expect(
        getMarkStatus({ type, dueAt }, fields && createGrade(fields), NOW),
      ).toBe(expectedStatus);
    },
  );

  test.each([
    ['a score ends an excuse', true, 0, { score: 0, excused: false }],
    ['an excuse keeps the score', false, EXCUSED_CODE, { excused: true }],
    ['a blank removes the mark', false, null, { score: null, ratings: {} }],
    ['a blank removes only the excuse', true, null, { excused: false }],
  ])('%s', (_, excused, entry, expectedChange) => {
    expect(getMarkChange(createGrade({ score: 5, excused }), entry)).toEqual(
      expectedChange,
    );
  });
});

describe('averages count zeros, and skip blanks, excused work and work without points', () => {
  test('of a student', () => {
    expect(
      gradebook.rows.map(row => calculateRowAverage(gradebook.columns, row)),
    ).toEqual([0.75, 0.4]);
  });

  test('of an activity', () => {
    expect(
      [0, 1, 2].map(index => calculateColumnAverage(gradebook, index)),
    ).toEqual([0.375, 0.8, null]);
  });
});

test('selectColumns keeps each grade with its activity', () => {
  const { columns, rows } = selectColumns(gradebook, [
    'Talk',
    'Deleted',
    'Diary',
  ]);
  expect(columns.map(({ activity }) => activity.title)).toEqual([
    'Talk',
    'Diary',
  ]);
  expect(rows[0].grades.map(({ score }) => score)).toEqual([3, 7.5]);
});

test('a spreadsheet keeps feedback as text, scores as numbers and the zeros of an ID', () => {
  const labels = {
    firstName: 'First',
    lastName: 'Last',
    externalId: 'ID',
    email: 'Mail',
    average: 'Average',
    excused: 'Excused',
    formatScoreHeading: (title, points) => `${title}/${points}`,
    formatFeedbackHeading: title => `${title} feedback`,
  };
  expect(splitLines(formatSpreadsheetCsv(gradebook, labels, '.'))).toEqual([
    '\uFEFFFirst,Last,ID,Mail,Average,Diary/10,Diary feedback,Poster/20,Talk',
    "Jörg,Weiß,00123,jorg@school.example,75,7.5,'=1+1,Excused,3",
    "Wulan,,,,40,0,'- good,16,",
  ]);
});

describe('Canvas', () => {
  function formatLines(columns, rows = []) {
    return splitLines(formatCanvasCsv({ columns, rows }, 'Year 3'));
  }

  test('has the points row, a blank ID, our ID as SIS User ID, and EX', () => {
    expect(formatLines(gradebook.columns, gradebook.rows)).toEqual([
      'Student,ID,SIS User ID,SIS Login ID,Section,Diary,Poster,Talk',
      'Points Possible,,,,,10,20,',
      '"Weiß, Jörg",,00123,jorg@school.example,Year 3,7.5,EX,3',
      'Wulan,,,,Year 3,0,16,',
    ]);
  });

  test('without points, the matrix maximum is possible', () => {
    const matrix = {
      criteria: [{}, {}],
      levels: [{ points: 1 }, { points: 3 }],
    };
    expect(formatLines([createColumn('Diary', null, matrix)])[1]).toBe(
      'Points Possible,,,,,6',
    );
  });

  test.each([
    ['a repeated title', ['Quiz', 'Quiz', 'Quiz #2'], 'Quiz,Quiz #3,Quiz #2'],
    ['a student heading', ['Section'], 'Section #2'],
    ['the heading of a total', ['Unit Final Score'], 'Unit Final score'],
    ['an assignment id', ['Spelling (3)'], 'Spelling [3]'],
    ['a formula', ['=1+1'], "'=1+1"],
    ['two lines', ['Bean\ndiary'], 'Bean diary'],
  ])('no activity heading reads as %s', (_, titles, expectedHeadings) => {
    expect(formatLines(titles.map(title => createColumn(title)))[0]).toBe(
      `Student,ID,SIS User ID,SIS Login ID,Section,${expectedHeadings}`,
    );
  });

  test('a student without an ID is reported, and stays in the file', () => {
    expect(findUnmatchedCanvasStudents([JORG, WULAN])).toEqual([
      { student: WULAN, reason: 'missingKey', isExported: true },
    ]);
  });

  test('a student without an ID is omitted if a namesake could get their marks', () => {
    const namesake = { ...JORG, id: 'namesake', externalId: null, email: null };
    const rows = [
      createRow(JORG, { score: 9 }),
      createRow(namesake, { score: 2 }),
    ];
    expect(formatLines([createColumn('Diary')], rows).slice(2)).toEqual([
      '"Weiß, Jörg",,00123,jorg@school.example,Year 3,9',
    ]);
  });
});

describe('Moodle', () => {
  test.each([
    ['externalId', 'ID number', '00123'],
    ['email', 'Email address', 'jorg@school.example'],
  ])(
    'by %s, it has only matched students, and numbers or blanks',
    (key, heading, value) => {
      expect(splitLines(formatMoodleCsv(gradebook, key))).toEqual([
        `${heading},Diary,Poster,Talk`,
        `${value},7.5,,3`,
      ]);
    },
  );

  test('students whose IDs differ only in case are both unmatched', () => {
    const students = [
      { ...JORG, externalId: 'a1' },
      { ...WULAN, externalId: 'A1' },
    ];
    expect(findUnmatchedStudents(students, 'externalId')).toEqual(
      students.map(student => ({
        student,
        reason: 'duplicateKey',
        isExported: false,
      })),
    );
  });

  test('e-mail is suggested only if it matches more students', () => {
    expect(suggestStudentKey([JORG, WULAN])).toBe('externalId');
    expect(
      suggestStudentKey([JORG, { ...WULAN, email: 'w@school.example' }]),
    ).toBe('email');
  });
});

describe('trials', () => {
  function formatLines(classroom, goal) {
    return splitLines(
      formatTrialsCsv(classroom.records, goal, {
        decimalSeparator: '.',
        formatHeading: column => column,
        formatPromptLevel: level => level,
        formatInstant: instant => instant.slice(0, 10),
      }),
    );
  }

  test('are numbered by capture time, then in the order of a sitting', async () => {
    const classroom = await Classroom.create();
    const goal = await classroom.addGoal();
    await classroom.recordTrials(goal, [false, true], {
      promptLevel: 'verbal',
    });
    const note = await classroom.addNote({ capturedAt: YESTERDAY });
    await classroom.addTrial(goal, {
      evidenceId: note.id,
      caption: '+5 alone',
    });

    expect(formatLines(classroom, goal)).toEqual([
      '\uFEFFstudent,externalId,goal,number,date,met,promptLevel,caption',
      "Ada Okafor,,Counts to 20,1,2027-03-11,1,,'+5 alone",
      'Ada Okafor,,Counts to 20,2,2027-03-12,0,verbal,',
      'Ada Okafor,,Counts to 20,3,2027-03-12,1,verbal,',
    ]);
  });

  test('omit a caption that names another student', async () => {
    const classroom = await Classroom.create();
    const goal = await classroom.addGoal();
    await classroom.addStudent({ firstName: 'Ben' });
    await classroom.addTrial(goal, { caption: 'Upset after Ben hit her' });

    expect(formatLines(classroom, goal).slice(1)).toEqual([
      'Ada Okafor,,Counts to 20,1,2027-03-12,1,,',
    ]);
  });

  test('omit the note and caption of group evidence', async () => {
    const classroom = await Classroom.create();
    const goal = await classroom.addGoal();
    const ben = await classroom.addStudent({ firstName: 'Ben' });
    const { id: evidenceId } = await classroom.addNote({
      text: 'Ben needed help',
    });
    await classroom.addTrial(goal, { evidenceId, caption: 'Faster than Ben' });
    await classroom.addFiling({ evidenceId, studentId: ben.id });

    expect(formatLines(classroom, goal).slice(1)).toEqual([
      'Ada Okafor,,Counts to 20,1,2027-03-12,1,,',
    ]);
  });
});
