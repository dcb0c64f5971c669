import type { Evidence } from '../models/evidence';
import type { Period } from '../rules/period';
import type { DailyTally } from '../rules/trials';
import type { MarkupValue } from './markup';
import type { ReportLanguage } from './words';

/** What differs between a report on paper and a page of an archive. */
export interface ReportContext {
  language: ReportLanguage;
  createdAt: string;
  period?: Period;
  teacherName?: string;
  formatDate: (instant: string) => string;
  formatNumber: (value: number) => string;
  formatPercent: (ratio: number) => string;
  /** `tallies` is in date order and not empty. */
  renderTrials: (tallies: DailyTally[]) => MarkupValue;
  /** Not called for text evidence. */
  renderMedia: (evidence: Evidence) => MarkupValue;
}
