import sortBy from 'lodash/sortBy.js';
import type { Activity } from '../models/activity';
import type { Announcement } from '../models/announcement';
import type { SchoolClass } from '../models/schoolClass';
import type { Student } from '../models/student';
import { createMentionMatcher } from './mentions';

/** A reminder may appear on a lock screen, so `title` and `className` are null where they mention a student. */
export interface Reminder {
  kind: 'activityDue' | 'announcementScheduled';
  /** The id of the activity or announcement. */
  recordId: string;
  classId: string;
  at: string;
  title: string | null;
  className: string | null;
}

interface ReminderSources {
  classes: SchoolClass[];
  students: Student[];
  activities: Activity[];
  announcements: Announcement[];
}

/** The due dates and scheduled announcements of unarchived classes that are later than `after`, earliest first. */
export function listReminders(
  { classes, students, activities, announcements }: ReminderSources,
  after: string,
): Reminder[] {
  const classesById = new Map(classes.map(record => [record.id, record]));
  const mentionsStudent = createMentionMatcher(students);
  const redactText = (text: string): string | null =>
    mentionsStudent(text) ? null : text;

  const reminders: Reminder[] = [];
  function addReminder(
    kind: Reminder['kind'],
    { id, classId, title }: Activity | Announcement,
    at: string | null,
  ): void {
    const schoolClass = classesById.get(classId);
    if (!schoolClass || schoolClass.archived || at === null || at <= after)
      return;
    reminders.push({
      kind,
      recordId: id,
      classId,
      at,
      title: redactText(title),
      className: redactText(schoolClass.name),
    });
  }

  for (const activity of activities)
    addReminder('activityDue', activity, activity.dueAt);
  for (const announcement of announcements) {
    if (announcement.status === 'scheduled')
      addReminder(
        'announcementScheduled',
        announcement,
        announcement.publishAt,
      );
  }
  return sortBy(reminders, ['at', 'recordId']);
}
