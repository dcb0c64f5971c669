import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  title: 'Inicio',
  yourClasses: 'Tus clases',
  emptyTitle: 'Aún no hay clases',
  emptyMessage: 'Empieza por una clase y sus estudiantes.',
  firstSteps: {
    progress: 'Paso {{number, number}} de {{total, number}}',
    students: {
      title: 'Añade a tus estudiantes',
      message:
        'Escribe sus nombres o importa una lista. Basta con el nombre de pila.',
      action: 'Añadir estudiantes',
    },
    capture: {
      title: 'Captura algo que observes',
      message:
        'Haz una foto, graba vídeo o audio o escribe una observación. Funciona sin cobertura.',
      action: 'Abrir la cámara',
    },
    file: {
      title: 'Asígnalo a un estudiante',
      message:
        'Toca el nombre de quienes participan. Quedará guardado en sus perfiles.',
      action: 'Elegir estudiantes',
    },
  },
  todayTitle: 'Evidencias de hoy',
  filedCount_one: '{{count, number}} asignada',
  filedCount_other: '{{count, number}} asignadas',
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
};
