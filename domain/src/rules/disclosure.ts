import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import type { Evidence } from '../models/evidence';
import type { Filing } from '../models/filing';
import type { QualityMatrix } from '../models/matrix';
import type { Student } from '../models/student';
import { MemoryRecords } from '../records/memoryRecords';
import type { RecordOf, Resource } from '../records/resources';
import { isKindAllowed } from './consent';
import { createOtherStudentMatcher } from './otherStudentMentions';
import { getGradeDate, type Period } from './period';
import { hasRatings } from './ratings';
import { isTrial } from './trials';

/** Replaces a required text that is withheld. */
const WITHHELD_TITLE = '[…]';

export interface DisclosureOptions {
  /** Evidence that is also filed to another student. */
  includeSharedEvidence: boolean;
  /** Text that names another student, and the evidence that it describes. */
  includeMentions: boolean;
  /** The student's `notes`. */
  includeNotes: boolean;
}

export const DEFAULT_DISCLOSURE_OPTIONS: DisclosureOptions = {
  includeSharedEvidence: false,
  includeMentions: false,
  includeNotes: false,
};

/** What each option controls, whether or not it is set. */
export interface SensitiveContent {
  sharedEvidenceCount: number;
  mentions: string[];
  hasNotes: boolean;
}

class DisclosureBuilder {
  readonly records = new MemoryRecords();
  readonly mentions = new Set<string>();
  sharedEvidenceCount = 0;
  private readonly source: MemoryRecords;
  private readonly student: Student;
  private readonly options: DisclosureOptions & Period;
  private readonly mentionsOtherStudent: (text: string) => boolean;

  constructor(
    source: MemoryRecords,
    student: Student,
    options: DisclosureOptions & Period,
  ) {
    this.source = source;
    this.student = student;
    this.options = options;
    this.mentionsOtherStudent = memoize(
      createOtherStudentMatcher(student, source.list('students')),
    );
  }

  addStudent(): void {
    const notes = this.options.includeNotes
      ? this.filterText(this.student.notes)
      : null;
    this.addRecord('students', { ...this.student, notes });
  }

  addFiledEvidence(): void {
    const filings = this.source.find('filings', 'studentId', this.student.id);
    for (const [id, ownFilings] of Object.entries(
      groupBy(filings, 'evidenceId'),
    )) {
      const evidence = this.source.get('evidence', id);
      if (!evidence || !this.isInPeriod(evidence.capturedAt)) continue;
      if (this.checkEvidence(evidence, ownFilings))
        this.addEvidence(evidence, ownFilings);
      else this.addResultsOnly(evidence, ownFilings);
    }
  }

  addGrades(): void {
    for (const grade of this.source.find(
      'grades',
      'studentId',
      this.student.id,
    )) {
      const activity = this.source.get('activities', grade.activityId);
      if (activity && this.isInPeriod(getGradeDate(grade, activity)))
        this.addRecord('grades', {
          ...grade,
          feedback: this.filterText(grade.feedback),
        });
    }
  }

  /** Adds the goals that were set, tried or still active in the period. Requires the filings. */
  addGoals(): void {
    const { to } = this.options;
    for (const goal of this.source.find(
      'goals',
      'studentId',
      this.student.id,
    )) {
      const wasActive =
        goal.status === 'active' && (!to || goal.createdAt <= to);
      const hasTrials = this.records.count('filings', 'goalIds', goal.id) > 0;
      if (!wasActive && !hasTrials && !this.isInPeriod(goal.createdAt))
        continue;
      this.addRecord('goals', {
        ...goal,
        title: this.filterTitle(goal.title),
        description: this.filterText(goal.description) ?? '',
      });
    }
  }

  /** Adds the activities, classes and matrices that the records added so far reference. */
  addReferences(): void {
    const filings = this.records.list('filings');
    const results = [...filings, ...this.records.list('grades')];
    const activities = this.getSourceRecords(
      'activities',
      results.map(result => result.activityId),
    );
    const classIds = [...filings, ...activities].map(record => record.classId);
    const matrixIds = [...results, ...activities].map(
      record => record.matrixId,
    );

    // The description and the module are planning for the whole class.
    for (const activity of activities)
      this.addRecord('activities', {
        ...activity,
        title: this.filterTitle(activity.title),
        description: '',
        moduleId: null,
      });
    for (const schoolClass of this.getSourceRecords('classes', [
      ...this.student.classIds,
      ...classIds,
    ]))
      this.addRecord('classes', {
        ...schoolClass,
        name: this.filterTitle(schoolClass.name),
        term: this.filterTitle(schoolClass.term),
      });
    for (const matrix of this.getSourceRecords('matrices', matrixIds))
      this.addMatrix(matrix);
  }

  private addMatrix(matrix: QualityMatrix): void {
    this.addRecord('matrices', {
      ...matrix,
      name: this.filterTitle(matrix.name),
      levels: matrix.levels.map(level => ({
        ...level,
        label: this.filterTitle(level.label),
      })),
      criteria: matrix.criteria.map(({ id, label, descriptors }) => ({
        id,
        label: this.filterTitle(label),
        descriptors: mapValues(
          descriptors,
          text => this.filterText(text) ?? '',
        ),
      })),
    });
  }

  private addEvidence(evidence: Evidence, filings: Filing[]): void {
    this.addRecord('evidence', evidence);
    for (const filing of filings) this.addRecord('filings', filing);
  }

  /** The student's trials and ratings are their own, so they stay, on an empty note that dates them. */
  private addResultsOnly(evidence: Evidence, filings: Filing[]): void {
    const results = filings.filter(
      filing => isTrial(filing) || hasRatings(filing.ratings),
    );
    if (results.length === 0) return;
    this.addEvidence(
      {
        ...evidence,
        kind: 'text',
        text: null,
        remotePath: null,
        durationSec: null,
      },
      results.map(filing => ({ ...filing, caption: null })),
    );
  }

  /** No option overrides another student's consent. */
  private isForbiddenByOtherStudent({
    id,
    kind,
    disclosureLimit,
  }: Evidence): boolean {
    if (disclosureLimit === 'restricted') return true;
    const studentIds = [
      ...this.source.find('filings', 'evidenceId', id),
      ...this.source.find('deletedFilings', 'evidenceId', id),
    ].map(filing => filing.studentId);
    return this.getSourceRecords('students', studentIds).some(
      student =>
        student.id !== this.student.id && !isKindAllowed(student, kind),
    );
  }

  /** Returns whether the evidence may be disclosed, and counts it if it is shared. */
  private checkEvidence(evidence: Evidence, ownFilings: Filing[]): boolean {
    if (this.isForbiddenByOtherStudent(evidence)) return false;
    const hasContent = evidence.kind !== 'text' || evidence.text !== null;
    const isShared =
      evidence.disclosureLimit === 'shared' ||
      this.source.count('filings', 'evidenceId', evidence.id) >
        ownFilings.length;
    if (isShared && hasContent) {
      this.sharedEvidenceCount += 1;
      if (!this.options.includeSharedEvidence) return false;
    }
    // A photo whose caption names another student is likely to show them.
    const texts = compact([
      evidence.text,
      ...ownFilings.map(filing => filing.caption),
    ]);
    return !texts.map(text => this.filterText(text)).includes(null);
  }

  /** Returns null if `text` is withheld, and collects it if it names another student. */
  private filterText(text: string | null): string | null {
    if (!text || !this.mentionsOtherStudent(text)) return text;
    this.mentions.add(text);
    return this.options.includeMentions ? text : null;
  }

  private filterTitle(title: string): string {
    return this.filterText(title) ?? WITHHELD_TITLE;
  }

  private isInPeriod(instant: string): boolean {
    const { from, to } = this.options;
    return (!from || instant >= from) && (!to || instant <= to);
  }

  private getSourceRecords<R extends Resource>(
    resource: R,
    ids: (string | null)[],
  ): RecordOf<R>[] {
    return compact(uniq(compact(ids)).map(id => this.source.get(resource, id)));
  }

  private addRecord<R extends Resource>(
    resource: R,
    record: RecordOf<R>,
  ): void {
    this.records.applyChange({ resource, id: record.id, record });
  }
}

/**
 * Decides what may go into one student's report or export, which must read only the returned records.
 * `source` must hold all of the teacher's students, and every filing of this student's evidence, deleted or not.
 */
export function discloseStudentRecords(
  source: MemoryRecords,
  student: Student,
  options: DisclosureOptions & Period,
): { records: MemoryRecords; sensitiveContent: SensitiveContent } {
  const builder = new DisclosureBuilder(source, student, options);
  builder.addStudent();
  builder.addFiledEvidence();
  builder.addGrades();
  builder.addGoals();
  builder.addReferences();
  return {
    records: builder.records,
    sensitiveContent: {
      sharedEvidenceCount: builder.sharedEvidenceCount,
      mentions: [...builder.mentions],
      hasNotes: student.notes !== null,
    },
  };
}
