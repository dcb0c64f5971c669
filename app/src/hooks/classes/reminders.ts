import { listReminders, type Reminder, type Student } from '@noticebook/domain';
import type { TFunction } from 'i18next';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import type { ReminderNotification } from '@/services/reminders/reminderScheduler';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import type { WorkspaceStore } from '@/services/store/workspaceStore';
import { useStartOfToday } from '../platform/clock';
import { useServices, useSessionController } from '../session';
import { useRecords } from '../workspace';

const RESCHEDULE_INTERVAL_MS = 500;

/** Reads no record of an archived class. Texts that mention one of `redactedStudents` are null. */
function findReminders(
  records: WorkspaceRecords,
  redactedStudents: Student[],
  after: string,
): Reminder[] {
  const classes = records.find('classes', 'archived', false);
  return listReminders(
    {
      classes,
      students: redactedStudents,
      activities: classes.flatMap(({ id }) =>
        records.find('activities', 'classId', id),
      ),
      announcements: classes.flatMap(({ id }) =>
        records.find('announcements', 'classId', id),
      ),
    },
    after,
  );
}

/** The reminders of today and later, earliest first. They are shown inside the app, so nothing is redacted. */
export function useUpcomingReminders(): Reminder[] {
  const after = new Date(useStartOfToday() - 1).toISOString();
  return useRecords(['upcomingReminders', after], records =>
    findReminders(records, [], after),
  );
}

function listNotifications(
  records: WorkspaceRecords,
  t: TFunction,
): ReminderNotification[] {
  const now = new Date().toISOString();
  return findReminders(records, records.list('students'), now).map(
    ({ kind, recordId, title, className, at }) => ({
      recordId,
      title:
        title === null
          ? t(`reminders.${kind}.genericTitle`)
          : t(`reminders.${kind}.title`, { title }),
      body: className ?? t('reminders.genericBody'),
      at,
    }),
  );
}

/** Keeps the Notifier, if there is one, in step with the signed-in teacher's records. */
export function useReminderScheduling(store: WorkspaceStore): void {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { reminderScheduler } = useSessionController();

  useEffect(() => {
    if (!reminderScheduler) return;
    const updateSchedule = throttle(
      () => {
        if (store.completeness !== 'all') return;
        reminderScheduler
          .setNotifications(listNotifications(store.records, t))
          .catch(error => crashReporter?.reportError(error));
      },
      RESCHEDULE_INTERVAL_MS,
      { leading: false },
    );
    updateSchedule();
    const unsubscribe = store.subscribe(updateSchedule);
    return () => {
      unsubscribe();
      updateSchedule.cancel();
    };
  }, [reminderScheduler, store, t, crashReporter]);
}
