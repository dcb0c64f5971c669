import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  title: 'Inicio',
  yourClasses: 'Tus clases',
  emptyTitle: 'Aún no hay clases',
  emptyMessage:
    'Crea una clase y añade a sus estudiantes. Después podrás asignarles lo que captures.',
  awaitingGrading: '{{count, number}} por calificar',
  inboxCount_one: '{{count, number}} captura por asignar',
  inboxCount_other: '{{count, number}} capturas por asignar',
};
