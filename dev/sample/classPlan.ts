import type { Activity, Announcement, PromptLevel } from '@noticebook/domain';
import type { MatrixKey } from './matrices';
import type { StudentKey } from './students';

/** Each `day` is an offset from today, and each `levels` holds one level number per criterion, from 1. */
export interface ClassPlan {
  name: string;
  colour: string;
  archived?: boolean;
  students: StudentKey[];
  modules: ModulePlan[];
  goals: GoalPlan[];
  announcements: AnnouncementPlan[];
  /** Evidence that is filed with no activity. */
  artifacts: FilingPlan[];
}

interface ModulePlan {
  title: string;
  published: boolean;
  activities: ActivityPlan[];
}

export interface ActivityPlan extends Pick<
  Activity,
  'title' | 'type' | 'description'
> {
  dueDay?: number;
  maxPoints?: number;
  matrix?: MatrixKey;
  /** Submissions for an assignment, otherwise artifacts. */
  filings?: FilingPlan[];
  grades?: GradePlan[];
  /** Filed after the grades are saved. */
  lateFilings?: FilingPlan[];
}

interface GradePlan {
  student: StudentKey;
  score?: number;
  levels?: number[];
  feedback?: string;
  excused?: boolean;
}

export interface GoalPlan {
  student: StudentKey;
  title: string;
  description: string;
  targetTrials: number;
  status?: 'closed';
  trials: (EvidencePlan & { trialMet: boolean; caption?: string })[];
  sittings?: SittingPlan[];
}

/** `results` has a `+` for each met trial and a `-` for each other. */
export interface SittingPlan {
  day: number;
  promptLevel: PromptLevel;
  results: string;
  text?: string;
}

interface AnnouncementPlan extends Pick<Announcement, 'title' | 'body'> {
  /** Absent for a draft. */
  day?: number;
}

/** A photo if `picture` holds SVG markup, audio if `melody` holds note names, and otherwise a note. */
export interface EvidencePlan {
  day: number;
  picture?: string;
  melody?: string;
  text?: string;
}

export interface FilingPlan extends EvidencePlan {
  students: StudentKey[];
  caption?: string;
  levels?: number[];
}
