import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  title: 'Inicio',
  yourClasses: 'Tus clases',
  emptyTitle: 'Aún no hay clases',
  emptyMessage:
    'Crea una clase y añade a sus estudiantes. Después podrás asignarles lo que captures.',
  allArchivedTitle: 'Todas tus clases están archivadas',
  allArchivedMessage:
    'Crea una clase para el nuevo periodo o restaura una archivada.',
  archivedClasses: 'Clases archivadas ({{count, number}})',
  search: 'Buscar estudiantes',
  gradingTitle: 'Pendiente de calificar',
  waiting: '{{count, number}} en espera',
  dueTitle: 'Próximas entregas',
  scheduledTitle: 'Avisos programados',
  inClass: 'En {{name}}',
  tomorrow: 'Mañana',
  showMore: 'Mostrar {{count, number}} más',
  awaitingGrading: '{{count, number}} por calificar',
  inboxCount_one: '{{count, number}} captura por asignar',
  inboxCount_other: '{{count, number}} capturas por asignar',
};
