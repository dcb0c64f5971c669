import {
  buildEdit,
  createBlankGrade,
  getGradeId,
  REDACTABLE_RESOURCES,
} from '@noticebook/domain';
import fc from 'fast-check';

const TEXTS = [
  'Plants',
  'Łukasz O’Neil',
  '李明',
  'ملاحظة 🌱',
  `"double" 'single' \\ {a,b} 100% _ $1`,
  'two\nlines\tand a tab',
  '\\u0000',
  'NULL',
  '007',
];
/** Recent, so that the server's purge job leaves the deleted records alone. */
export const DELETED_AT = new Date().toISOString();
const YEAR_SECONDS = 365 * 24 * 60 * 60;

/** Seeded random values. */
export function createRandom(seed) {
  const [integers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), {
    seed,
    numRuns: 1,
  });
  const nextInteger = bound => integers.next().value % bound;
  const nextHex = length =>
    Array.from({ length }, () => nextInteger(16).toString(16)).join('');
  const nextBoolean = (probability = 0.5) =>
    nextInteger(1000) < probability * 1000;
  return {
    nextInteger,
    nextBoolean,
    nextId: () =>
      `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(12)}`,
    pickOne: values => values[nextInteger(values.length)],
    pickSome: (values, probability) =>
      values.filter(() => nextBoolean(probability)),
  };
}

/** Maps each command name to its weight and a function that builds its input from `records`. */
function createInputBuilders(random, records) {
  const { nextInteger, nextBoolean, nextId, pickOne, pickSome } = random;
  const listIds = items => items.map(item => item.id).sort();
  /** Sometimes an unknown id, so that refusals occur too. */
  const pickId = resource =>
    (nextBoolean(0.98) && pickOne(listIds(records.list(resource)))) || nextId();
  const pickOptionalId = items => pickOne([null, ...listIds(items)]);
  const pickText = () => pickOne(TEXTS);
  const pickOptionalText = () => (nextBoolean() ? pickText() : null);
  /** In the distant past or future, so that no result depends on the clock. */
  const nextInstant = () =>
    new Date(
      Date.UTC(pickOne([2020, 2900])) +
        nextInteger(YEAR_SECONDS) * 1000 +
        nextInteger(1000),
    ).toISOString();
  const pickEnrolledId = activity =>
    (activity &&
      nextBoolean(0.9) &&
      pickOne(
        listIds(records.find('students', 'classIds', activity.classId)),
      )) ||
    pickId('students');

  function pickRatings(matrixId) {
    const matrix = records.get('matrices', matrixId);
    const criteria = pickSome(matrix?.criteria ?? [], 0.7);
    return Object.fromEntries(
      criteria.map(({ id }) => [id, pickOne(matrix.levels).id]),
    );
  }

  /** Some of `fields`, with the stored values in `was`, or sometimes with stale ones. */
  function buildPartialEdit(record, fields) {
    const values = Object.fromEntries(pickSome(Object.entries(fields)));
    const staleRecord = Object.fromEntries(
      Object.keys(values).map(field => [field, 'stale']),
    );
    return buildEdit(
      record && nextBoolean(0.95) ? record : staleRecord,
      values,
    );
  }

  function buildUpdate(resource, buildFields) {
    const id = pickId(resource);
    const record = records.get(resource, id);
    return { id, ...buildPartialEdit(record, buildFields(record?.classId)) };
  }

  const buildDelete = resource => ({
    id: pickId(resource),
    ...(nextBoolean(0.2) && { confirmedIds: [] }),
  });
  const buildBatchDelete = (resource, field) => ({
    [field]: [pickId(resource), pickId(resource)],
    confirmedIds: nextBoolean(0.5) ? [] : undefined,
  });
  const buildRemoval = () => ({
    deletedAt: DELETED_AT,
    permanent: nextBoolean(0.2),
  });
  const buildDeletedFilings = () => ({
    filingIds: [pickId('deletedFilings'), pickId('deletedFilings')],
  });
  const buildErasure = () => {
    const resource = pickOne(['students', 'evidence', 'evidence']);
    return { resource, id: pickId(resource) };
  };
  const buildEnrolment = () => ({
    id: pickId('classes'),
    studentId: pickId('students'),
  });
  const buildClass = () => ({
    name: pickText(),
    term: pickText(),
    colour: pickOne([null, '#0B5FFF']),
    archived: nextBoolean(0.3),
  });
  const buildStudent = () => ({
    firstName: pickText(),
    lastName: pickOne(['', pickText()]),
    externalId: pickOptionalText(),
    email: 'student@school.example',
    notes: pickOptionalText(),
    noPhotos: nextBoolean(0.15),
  });
  const buildModule = () => ({ title: pickText(), published: nextBoolean() });
  const buildMatrix = () => ({
    name: pickText(),
    criteria: ['c_long', 'c2', '10'].slice(nextInteger(3)).map(id => ({
      id,
      label: pickText(),
      ...(nextBoolean() && { descriptors: { low: pickText() } }),
    })),
    levels: [
      { id: 'low', label: pickText(), points: pickOne([0, 0.1]) },
      { id: 'high', label: pickText(), points: pickOne([0.2, 3, 999.99]) },
    ],
  });
  const buildActivity = classId => ({
    title: pickText(),
    type: nextBoolean(0.8) ? 'assignment' : 'activity',
    description: pickText(),
    moduleId: pickOptionalId(records.find('modules', 'classId', classId)),
    matrixId: pickOptionalId(records.list('matrices')),
    dueAt: pickOne([null, nextInstant()]),
    maxPoints: pickOne([null, 7.5, 10]),
  });
  const buildGoal = () => ({
    title: pickText(),
    targetTrials: 1 + nextInteger(2),
    status: nextBoolean(0.8) ? 'active' : 'closed',
  });
  const buildAnnouncement = () => ({
    title: pickText(),
    body: pickText(),
    status: pickOne(['draft', 'scheduled']),
    publishAt: nextInstant(),
  });

  function buildEvidence() {
    const kind = pickOne(['photo', 'video', 'audio', 'text']);
    const isRecording = kind === 'video' || kind === 'audio';
    return {
      id: nextId(),
      kind,
      text: kind === 'text' ? pickText() : pickOptionalText(),
      durationSec: isRecording ? nextInteger(900) / 3 : null,
      capturedAt: nextInstant(),
    };
  }

  function buildFilingTarget() {
    const purpose = pickOne(['artifact', 'submission', 'goalTrial']);
    const goal = records.get('goals', pickId('goals'));
    const activity = records.get('activities', pickId('activities'));
    if (purpose === 'goalTrial' && goal) {
      const otherGoalIds = pickSome(
        listIds(records.find('goals', 'studentId', goal.studentId)),
      );
      return {
        purpose,
        studentId: goal.studentId,
        goalIds: [goal.id, ...otherGoalIds],
        trialMet: nextBoolean(0.7),
      };
    }
    if (purpose === 'submission' && activity) {
      const ratings = pickRatings(activity.matrixId);
      return {
        purpose,
        studentId: pickEnrolledId(activity),
        activityId: activity.id,
        ratings,
      };
    }
    const matrixId = pickOptionalId(records.list('matrices'));
    return {
      purpose: 'artifact',
      studentId: pickEnrolledId(activity),
      activityId: activity && nextBoolean(0.3) ? activity.id : null,
      classId: pickOptionalId(records.list('classes')),
      matrixId,
      ratings: pickRatings(matrixId),
    };
  }

  function buildFilings() {
    const shared = {
      evidenceId: pickId('evidence'),
      caption: pickOptionalText(),
      createdAt: nextInstant(),
    };
    const length = 1 + nextInteger(3);
    return {
      items: Array.from({ length }, () => ({
        id: nextId(),
        ...shared,
        ...buildFilingTarget(),
      })),
    };
  }

  function buildTrial() {
    const goalId = pickId('goals');
    const sittings = records.list('evidence').filter(({ sitting }) => sitting);
    return {
      id: nextId(),
      evidenceId: pickOptionalId(sittings) ?? nextId(),
      studentId: records.get('goals', goalId)?.studentId ?? nextId(),
      goalIds: [goalId],
      trialMet: nextBoolean(0.7),
      promptLevel: pickOne([null, 'independent', 'physical']),
      createdAt: nextInstant(),
    };
  }

  function buildGrade() {
    const id = pickId('activities');
    const activity = records.get('activities', id);
    const studentId = pickEnrolledId(activity);
    const grade =
      records.get('grades', getGradeId(id, studentId)) ??
      createBlankGrade(id, studentId);
    const edit = buildPartialEdit(grade, {
      score: pickOne([null, 0, 0.1, 7.25, 9]),
      feedback: pickOptionalText(),
      ratings: pickRatings(activity?.matrixId),
      excused: nextBoolean(0.2),
    });
    return { id, studentId, gradedAt: nextInstant(), ...edit };
  }

  function buildInClass(buildFields) {
    const classId = pickId('classes');
    return {
      id: nextId(),
      classId,
      createdAt: nextInstant(),
      ...buildFields(classId),
    };
  }

  function buildModuleOrder() {
    const id = pickId('classes');
    return {
      id,
      moduleIds: pickSome(listIds(records.find('modules', 'classId', id)), 0.8),
    };
  }

  const buildNewClass = () => ({
    id: nextId(),
    createdAt: nextInstant(),
    ...buildClass(),
    newStudents: [{ id: nextId(), ...buildStudent() }],
    enrolStudentIds: pickSome(listIds(records.list('students'))),
  });
  const buildNewStudent = () => ({
    id: nextId(),
    classIds: pickSome(listIds(records.list('classes'))),
    ...buildStudent(),
  });
  const buildNewGoal = () => ({
    id: nextId(),
    studentId: pickId('students'),
    createdAt: nextInstant(),
    ...buildGoal(),
  });
  const buildActivityCopy = () => ({
    id: pickId('activities'),
    items: [buildInClass(() => ({}))],
  });
  const buildRollover = () => ({
    ...buildInClass(() => ({ term: pickText() })),
    keepStudents: nextBoolean(),
    archivePrevious: nextBoolean(),
  });
  const buildRolloverDelete = () => {
    const id = pickId('classes');
    const dependents = records
      .find('activities', 'classId', id)
      .flatMap(activity => [
        ...records.find('filings', 'activityId', activity.id),
        ...records.find('grades', 'activityId', activity.id),
      ]);
    const unarchiveClassId = pickOptionalId(records.list('classes'));
    return {
      id,
      unarchiveClassId,
      confirmedIds: unarchiveClassId ? null : listIds(dependents),
    };
  };
  /** Usually of an archived class, since any other is refused. */
  const buildClassDelete = () => {
    const id = pickOne(
      listIds(records.list('classes').filter(({ archived }) => archived)),
    );
    return { ...buildDelete('classes'), ...(id && nextBoolean(0.7) && { id }) };
  };
  const buildStudentDelete = () => ({
    ...buildDelete('students'),
    deleteEvidenceIds: pickSome(listIds(records.list('evidence')), 0.1),
    clearCaptionFilingIds: pickSome(listIds(records.list('filings')), 0.2),
    redactRecordIds: listIds(
      REDACTABLE_RESOURCES.flatMap(resource => records.list(resource)),
    ),
  });

  return {
    createClass: [2, buildNewClass],
    updateClass: [1, () => buildUpdate('classes', buildClass)],
    deleteClass: [1, buildClassDelete],
    enrolStudent: [2, buildEnrolment],
    unenrolStudent: [1, buildEnrolment],
    importStudents: [
      1,
      () => ({
        id: pickId('classes'),
        newStudents: [{ ...buildStudent(), id: nextId() }],
        matchedStudents: [
          { studentId: pickId('students'), externalId: pickOptionalText() },
        ],
      }),
    ],
    createStudent: [1, buildNewStudent],
    updateStudent: [1, () => buildUpdate('students', buildStudent)],
    deleteStudent: [1, buildStudentDelete],
    createEvidence: [5, buildEvidence],
    updateEvidence: [
      1,
      () => buildUpdate('evidence', () => ({ text: pickOptionalText() })),
    ],
    deleteEvidence: [
      1,
      () => ({ ...buildDelete('evidence'), ...buildRemoval() }),
    ],
    deleteEvidenceBatch: [
      1,
      () => ({
        ...buildBatchDelete('evidence', 'evidenceIds'),
        ...buildRemoval(),
      }),
    ],
    createFilings: [9, buildFilings],
    updateFiling: [
      4,
      () => ({ id: pickId('filings'), ...buildFilingTarget() }),
    ],
    deleteFiling: [3, () => ({ ...buildDelete('filings'), ...buildRemoval() })],
    deleteFilings: [
      1,
      () => ({
        filingIds: [pickId('filings'), pickId('filings')],
        ...buildRemoval(),
      }),
    ],
    restoreEvidence: [1, () => ({ id: pickId('deletedEvidence') })],
    restoreFilings: [2, buildDeletedFilings],
    purgeEvidence: [1, () => ({ evidenceIds: [pickId('deletedEvidence')] })],
    purgeFilings: [1, buildDeletedFilings],
    repeatErasure: [1, buildErasure],
    createActivity: [4, () => buildInClass(buildActivity)],
    updateActivity: [2, () => buildUpdate('activities', buildActivity)],
    deleteActivity: [1, () => buildDelete('activities')],
    copyActivity: [1, buildActivityCopy],
    rollOverClass: [1, buildRollover],
    deleteRollover: [1, buildRolloverDelete],
    deleteActivities: [1, () => buildBatchDelete('activities', 'activityIds')],
    deleteGoals: [1, () => buildBatchDelete('goals', 'goalIds')],
    saveGrade: [6, buildGrade],
    createMatrix: [
      2,
      () => ({
        id: nextId(),
        ...buildMatrix(),
        ...(nextBoolean(0.2) && { replacesId: pickId('matrices') }),
      }),
    ],
    updateMatrix: [1, () => buildUpdate('matrices', buildMatrix)],
    deleteMatrix: [1, () => buildDelete('matrices')],
    createGoal: [3, buildNewGoal],
    updateGoal: [2, () => buildUpdate('goals', buildGoal)],
    deleteGoal: [1, () => buildDelete('goals')],
    recordTrial: [3, buildTrial],
    createModule: [3, () => buildInClass(buildModule)],
    updateModule: [1, () => buildUpdate('modules', buildModule)],
    deleteModule: [1, () => buildDelete('modules')],
    reorderModules: [1, buildModuleOrder],
    createAnnouncement: [2, () => buildInClass(buildAnnouncement)],
    updateAnnouncement: [
      1,
      () => buildUpdate('announcements', buildAnnouncement),
    ],
    deleteAnnouncement: [1, () => buildDelete('announcements')],
  };
}

/**
 * A random command call that usually applies to `records`, which needs synchronous
 * `get`, `find` and `list`. The input carries all of its ids and times.
 */
export function generateCommandCall(random, records) {
  const builders = createInputBuilders(random, records);
  const weightedNames = Object.entries(builders).flatMap(([name, [weight]]) =>
    Array(weight).fill(name),
  );
  const name =
    records.list('classes').length === 0
      ? 'createClass'
      : random.pickOne(weightedNames);
  const [, buildInput] = builders[name];
  return { name, input: buildInput() };
}
