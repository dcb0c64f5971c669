const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBodyBytes: MEGABYTE,
  /** Fields and list elements in one input, at any depth. The largest roster has 40,000. */
  inputValueCount: 50_000,
  nameLength: 200,
  longTextLength: 20_000,
  classNameLength: 80,
  announcementTitleLength: 120,
  announcementBodyLength: 5000,
  descriptorLength: 1000,
  criterionCount: 30,
  minLevelCount: 2,
  maxLevelCount: 6,
  points: 1000,
  targetTrials: 50,
  filingStudentCount: 200,
  modulePosition: 1_000_000,
  referenceCount: 200,
  seenValueCount: 5000,
  /** More ids than fit in a JSON body, so that this rejects only malformed lists. */
  confirmedIdCount: 30_000,
  rosterRowCount: 5000,
  recentlyDeletedDays: 30,
  minSearchLength: 2,
  minPasswordLength: 8,
  mediaBytes: {
    photo: 25 * MEGABYTE,
    audio: 100 * MEGABYTE,
    video: 1024 * MEGABYTE,
  },
  recordingSeconds: { video: 5 * 60, audio: 20 * 60 },
} as const;
