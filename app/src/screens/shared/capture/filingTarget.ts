/** Where a capture was started. File Evidence preselects these. */
export type FilingTarget = {
  classId?: string;
  studentId?: string;
  activityId?: string;
  goalId?: string;
};
