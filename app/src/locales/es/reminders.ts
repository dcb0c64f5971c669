import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  activityDue: {
    title: 'Vence ahora: {{title}}',
    genericTitle: 'Una actividad vence ahora',
  },
  announcementScheduled: {
    title: 'Listo para compartir: {{title}}',
    genericTitle: 'Hay un aviso listo para compartir',
  },
  genericBody: 'Abre Noticebook para verlo.',
};
