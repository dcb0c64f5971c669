import type { Reminder } from '@noticebook/domain';
import { isTomorrow } from 'date-fns/isTomorrow';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { CardGrid } from '@/components/layouts';
import { useFormatters } from '@/components/texts';
import type { ClassSummary } from '@/hooks/classes/classes';
import { useStackNavigation } from '@/hooks/navigation';
import { useUpcomingReminders } from '@/hooks/classes/reminders';
import { useTranslation } from '@/locales/useTranslation';
import { AgendaSection, type AgendaItem } from './AgendaSection';

/** What awaits grading, what is due and what is scheduled. An empty section is left out. */
export function Agenda({
  summaries,
}: {
  summaries: ClassSummary[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const navigation = useStackNavigation();
  const reminders = useUpcomingReminders();

  function openReminder({ kind, recordId, classId }: Reminder): void {
    if (kind === 'activityDue')
      navigation.navigate('GradingQueue', { activityId: recordId });
    else navigation.navigate('Class', { classId, tab: 'announcements' });
  }

  function describeReminder(reminder: Reminder): AgendaItem {
    return {
      id: reminder.recordId,
      title: reminder.title ?? '',
      className: reminder.className ?? '',
      badgeLabel: isTomorrow(reminder.at)
        ? t('dashboard.tomorrow')
        : formatRelativeDateTime(reminder.at),
      onPress: () => openReminder(reminder),
    };
  }

  const backlog = sortBy(
    summaries.flatMap(({ schoolClass, gradingBacklog }) =>
      gradingBacklog.map(entry => ({ ...entry, schoolClass })),
    ),
    [({ activity }) => activity.dueAt ?? activity.createdAt, 'activity.id'],
  );
  if (backlog.length === 0 && reminders.length === 0) return null;

  const [dueReminders, scheduledReminders] = partition(
    reminders,
    ({ kind }) => kind === 'activityDue',
  );
  return (
    <CardGrid>
      {backlog.length > 0 && (
        <AgendaSection
          title={t('dashboard.gradingTitle')}
          tone="warning"
          items={backlog.map(({ activity, schoolClass, submissionCount }) => ({
            id: activity.id,
            title: activity.title,
            className: schoolClass.name,
            badgeLabel: t('dashboard.waiting', { count: submissionCount }),
            onPress: () =>
              navigation.navigate('GradingQueue', { activityId: activity.id }),
          }))}
        />
      )}
      {dueReminders.length > 0 && (
        <AgendaSection
          title={t('dashboard.dueTitle')}
          tone="primary"
          items={dueReminders.map(describeReminder)}
        />
      )}
      {scheduledReminders.length > 0 && (
        <AgendaSection
          title={t('dashboard.scheduledTitle')}
          tone="info"
          items={scheduledReminders.map(describeReminder)}
        />
      )}
    </CardGrid>
  );
}
