import { randomUUID } from 'node:crypto';
import type { Filing } from '@noticebook/domain';
import memoize from 'lodash/memoize.js';
import type {
  ActivityPlan,
  ClassPlan,
  EvidencePlan,
  FilingPlan,
  GoalPlan,
  SittingPlan,
} from './classPlan';
import { buildRatings, matrices, type MatrixKey } from './matrices';
import { renderPicture } from './pictures/renderPicture';
import { renderMelody } from './renderMelody';
import type { SampleApi } from './sampleApi';
import {
  formatSchoolYear,
  getLessonTime,
  getLocalTime,
} from './schoolCalendar';
import { students, type StudentKey } from './students';

const CLASS_START_DAY = -60;
const ARCHIVED_CLASS_START_DAY = -420;
const TRIAL_INTERVAL_MS = 25_000;

/** Turns plans into commands and uploads. */
export class SchoolSeeder {
  private readonly api: SampleApi;
  private readonly now: Date;
  private readonly picturesByEvidenceId = new Map<string, string>();
  private evidenceCount = 0;

  constructor(api: SampleApi, now: Date) {
    this.api = api;
    this.now = now;
  }

  async seedClass(plan: ClassPlan): Promise<void> {
    const { name, colour, archived } = plan;
    const startDay = archived ? ARCHIVED_CLASS_START_DAY : CLASS_START_DAY;
    const createdAt = getLocalTime(this.now, startDay, 8);
    const classId = await this.api.sendCommand('createClass', {
      name,
      colour,
      archived,
      createdAt,
      term: formatSchoolYear(this.now, archived ? -1 : 0),
      enrolStudentIds: await Promise.all(plan.students.map(this.seedStudent)),
    });
    for (const { activities, ...fields } of plan.modules) {
      const moduleId = await this.api.sendCommand('createModule', {
        ...fields,
        classId,
      });
      for (const activity of activities)
        await this.seedActivity(activity, { classId, moduleId, createdAt });
    }
    for (const goal of plan.goals)
      await this.seedGoal(goal, classId, createdAt);
    for (const artifact of plan.artifacts)
      await this.seedFilings(artifact, { classId });
    for (const { day, ...fields } of plan.announcements) {
      await this.api.sendCommand('createAnnouncement', {
        ...fields,
        classId,
        status: day === undefined ? 'draft' : 'scheduled',
        publishAt: day === undefined ? null : getLocalTime(this.now, day, 8),
      });
    }
  }

  /** Returns the evidence id. A picture is queued for `uploadPictures`. */
  async seedEvidence({
    day,
    picture,
    melody,
    text,
  }: EvidencePlan): Promise<string> {
    const capturedAt = getLessonTime(this.now, day, this.evidenceCount++);
    if (picture) {
      const id = await this.api.sendCommand('createEvidence', {
        kind: 'photo',
        capturedAt,
      });
      this.picturesByEvidenceId.set(id, picture);
      return id;
    }
    if (melody) {
      const { file, durationSec } = renderMelody(melody);
      const id = await this.api.sendCommand('createEvidence', {
        kind: 'audio',
        capturedAt,
        durationSec,
      });
      await this.api.uploadFiles(id, { file });
      return id;
    }
    return this.api.sendCommand('createEvidence', {
      kind: 'text',
      capturedAt,
      text,
    });
  }

  /** Rendering is the slowest step, so all pictures render concurrently. */
  async uploadPictures(): Promise<void> {
    await Promise.all(
      Array.from(this.picturesByEvidenceId, async ([id, picture]) =>
        this.api.uploadFiles(id, await renderPicture(picture)),
      ),
    );
  }

  private readonly seedStudent = memoize((key: StudentKey) => {
    const rollNumber = 412 + Object.keys(students).indexOf(key) * 7;
    return this.api.sendCommand('createStudent', {
      ...students[key],
      externalId: String(rollNumber).padStart(5, '0'),
    });
  });

  private readonly seedMatrix = memoize((key: MatrixKey) =>
    this.api.sendCommand('createMatrix', matrices[key]),
  );

  private async seedActivity(
    {
      dueDay,
      matrix,
      filings = [],
      grades = [],
      lateFilings = [],
      ...fields
    }: ActivityPlan,
    parentFields: { classId: string; moduleId: string; createdAt: string },
  ): Promise<void> {
    const activityId = await this.api.sendCommand('createActivity', {
      ...fields,
      ...parentFields,
      dueAt: dueDay === undefined ? null : getLocalTime(this.now, dueDay, 15),
      matrixId: matrix && (await this.seedMatrix(matrix)),
    });
    const purpose = fields.type === 'assignment' ? 'submission' : 'artifact';
    for (const filing of filings)
      await this.seedFilings(filing, { activityId, purpose });
    for (const { student, levels, ...gradeFields } of grades) {
      await this.api.sendCommand('saveGrade', {
        ...gradeFields,
        id: activityId,
        studentId: await this.seedStudent(student),
        ratings: buildRatings(levels),
        gradedAt: getLocalTime(this.now, Math.min(dueDay ?? -1, -1), 16),
      });
    }
    for (const filing of lateFilings)
      await this.seedFilings(filing, { activityId, purpose });
  }

  private async seedGoal(
    { student, trials, sittings = [], ...fields }: GoalPlan,
    classId: string,
    createdAt: string,
  ): Promise<void> {
    const studentId = await this.seedStudent(student);
    const goalId = await this.api.sendCommand('createGoal', {
      ...fields,
      studentId,
      createdAt,
    });
    for (const { trialMet, ...trial } of trials) {
      await this.seedFilings(
        { ...trial, students: [student] },
        { classId, purpose: 'goalTrial', goalIds: [goalId], trialMet },
      );
    }
    for (const sitting of sittings)
      await this.seedSitting(sitting, {
        classId,
        studentId,
        goalIds: [goalId],
      });
  }

  private async seedSitting(
    { day, promptLevel, results, text }: SittingPlan,
    fields: Pick<Filing, 'classId' | 'studentId' | 'goalIds'>,
  ): Promise<void> {
    const evidenceId = randomUUID();
    const startTime = Date.parse(
      getLessonTime(this.now, day, this.evidenceCount++),
    );
    for (const [index, result] of Array.from(results).entries()) {
      await this.api.sendCommand('recordTrial', {
        ...fields,
        evidenceId,
        promptLevel,
        trialMet: result === '+',
        createdAt: new Date(
          startTime + index * TRIAL_INTERVAL_MS,
        ).toISOString(),
      });
    }
    if (text)
      await this.api.sendCommand('updateEvidence', { id: evidenceId, text });
  }

  private async seedFilings(
    plan: FilingPlan,
    fields: Partial<Filing>,
  ): Promise<void> {
    const createdAt = getLessonTime(this.now, plan.day, this.evidenceCount);
    const evidenceId = await this.seedEvidence(plan);
    const studentIds = await Promise.all(plan.students.map(this.seedStudent));
    await this.api.sendCommand('createFilings', {
      items: studentIds.map(studentId => ({
        ...fields,
        evidenceId,
        studentId,
        createdAt,
        caption: plan.caption,
        ratings: buildRatings(plan.levels),
      })),
    });
  }
}
