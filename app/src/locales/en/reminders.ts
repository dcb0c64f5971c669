export const reminders = {
  activityDue: {
    title: 'Due now: {{title}}',
    genericTitle: 'An activity is due now',
  },
  announcementScheduled: {
    title: 'Ready to share: {{title}}',
    genericTitle: 'An announcement is ready to share',
  },
  genericBody: 'Open Noticebook to see it.',
};
