import {
  commands,
  executeCommand,
  getGradeId,
  MemoryRecords,
  RESOURCES,
} from '@noticebook/domain';

export const NOW = '2027-03-12T15:00:00.000Z';
export const UNKNOWN_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

/** Two criteria with levels worth 1, 2 and 3 points. */
export const MATRIX_FIELDS = {
  name: 'Investigation',
  criteria: [
    { id: 'method', label: 'Method' },
    { id: 'result', label: 'Result' },
  ],
  levels: [
    { id: 'low', label: 'Emerging', points: 1 },
    { id: 'middle', label: 'Secure', points: 2 },
    { id: 'high', label: 'Extending', points: 3 },
  ],
};
export const RATINGS_WORTH_5 = { method: 'high', result: 'middle' };
export const RATINGS_WORTH_2 = { method: 'low', result: 'low' };
export const PARTIAL_RATINGS = { method: 'high' };

export function createSequentialId(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** One teacher's records in memory, changed only through commands. */
export class MemoryWorkspace {
  records = new MemoryRecords();
  now = NOW;
  /** Lookups plus returned records, over all commands so far. */
  readCount = 0;
  #idCount = 0;

  #reader = {
    get: (resource, id) => {
      this.readCount += 1;
      return this.records.get(resource, id);
    },
    find: (resource, field, value, limit) => {
      const records = this.records.find(resource, field, value, limit);
      this.readCount += 1 + records.length;
      return records;
    },
  };

  generateId = () => createSequentialId(++this.#idCount);

  /** As on a device. */
  wasRestoredSince = async () => true;

  /** Runs `command`, stores its changes and returns its result. */
  async execute(command, input) {
    const result = await executeCommand(this.#reader, command, input, this);
    for (const change of result.changes) this.records.applyChange(change);
    return result;
  }

  /** Runs the named command and returns its first record. */
  async run(name, input) {
    return (await this.execute(commands[name], input)).records[0];
  }

  /** Runs the named command and returns its refusal's code, message and details. */
  async getRefusal(name, input) {
    try {
      await this.run(name, input);
    } catch (error) {
      if (error.name !== 'Refusal') throw error;
      return { code: error.code, message: error.message, ...error.details };
    }
    throw new Error(`Expected ${name} to be refused`);
  }

  /** The stored version of `record`, or undefined if it was removed. */
  reload(resource, record) {
    return this.records.get(resource, record.id);
  }

  getSnapshot() {
    return Object.fromEntries(
      RESOURCES.map(resource => [
        resource,
        Object.fromEntries(
          this.records.list(resource).map(record => [record.id, record]),
        ),
      ]),
    );
  }
}

/** A workspace with one class and one student, which its builders use by default. */
export class Classroom extends MemoryWorkspace {
  schoolClass;
  student;

  static async create() {
    const classroom = new Classroom();
    classroom.schoolClass = await classroom.addClass();
    classroom.student = await classroom.addStudent();
    return classroom;
  }

  addClass(fields = {}) {
    return this.run('createClass', { name: 'Year 3 Science', ...fields });
  }

  addStudent(fields = {}) {
    return this.run('createStudent', {
      firstName: 'Ada',
      lastName: 'Okafor',
      classIds: [this.schoolClass.id],
      ...fields,
    });
  }

  addModule(fields = {}) {
    return this.run('createModule', {
      classId: this.schoolClass.id,
      title: 'Plants',
      ...fields,
    });
  }

  addMatrix(fields = {}) {
    return this.run('createMatrix', { ...MATRIX_FIELDS, ...fields });
  }

  addActivity(fields = {}) {
    return this.run('createActivity', {
      classId: this.schoolClass.id,
      title: 'Bean diary',
      type: 'assignment',
      ...fields,
    });
  }

  async addMatrixActivity(fields = {}) {
    const matrix = await this.addMatrix();
    return this.addActivity({ matrixId: matrix.id, ...fields });
  }

  addGoal(fields = {}) {
    return this.run('createGoal', {
      studentId: this.student.id,
      title: 'Counts to 20',
      targetTrials: 2,
      ...fields,
    });
  }

  addAnnouncement(fields = {}) {
    return this.run('createAnnouncement', {
      classId: this.schoolClass.id,
      title: 'Garden visit',
      body: 'Bring boots.',
      ...fields,
    });
  }

  addNote(fields = {}) {
    return this.run('createEvidence', {
      kind: 'text',
      text: 'Measured the stem.',
      ...fields,
    });
  }

  async addFiling(fields = {}) {
    const evidenceId = fields.evidenceId ?? (await this.addNote()).id;
    return this.run('createFilings', {
      items: [{ studentId: this.student.id, evidenceId, ...fields }],
    });
  }

  addSubmission(activity, fields = {}) {
    return this.addFiling({
      purpose: 'submission',
      activityId: activity.id,
      ...fields,
    });
  }

  addTrial(goal, fields = {}) {
    return this.addFiling({
      purpose: 'goalTrial',
      studentId: goal.studentId,
      goalIds: [goal.id],
      trialMet: true,
      ...fields,
    });
  }

  /** Records one trial for each of `results`, in a new sitting unless `fields` names one. */
  async recordTrials(goal, results, fields = {}) {
    const evidenceId = this.generateId();
    const trials = [];
    for (const trialMet of results) {
      trials.push(
        await this.run('recordTrial', {
          evidenceId,
          studentId: goal.studentId,
          goalIds: [goal.id],
          trialMet,
          ...fields,
        }),
      );
    }
    return {
      trials,
      sitting: this.records.get('evidence', trials[0].evidenceId),
    };
  }

  buildGradeInput(activity, fields) {
    return { id: activity.id, studentId: this.student.id, ...fields };
  }

  saveGrade(activity, fields) {
    return this.run('saveGrade', this.buildGradeInput(activity, fields));
  }

  getGradeRefusal(activity, fields) {
    return this.getRefusal('saveGrade', this.buildGradeInput(activity, fields));
  }

  getGrade(activity, student = this.student) {
    return this.records.get('grades', getGradeId(activity.id, student.id));
  }

  unenrolStudent(student = this.student) {
    return this.run('unenrolStudent', {
      id: this.schoolClass.id,
      studentId: student.id,
    });
  }
}
