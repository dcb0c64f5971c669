import type { activities as english } from '../en/activities';

export const activities: typeof english = {
  count_one: '{{count, number}} actividad',
  count_other: '{{count, number}} actividades',
  add: 'Añadir actividad',
  edit: 'Editar actividad',
  actions: 'Acciones de la actividad',
  added: 'Actividad añadida',
  saved: 'Actividad guardada',
  emptyTitle: 'Aún no hay actividades',
  emptyMessage:
    'Añade una tarea o una actividad de clase para asignarle evidencias y calificarla.',
  types: { assignment: 'Tarea', activity: 'Actividad' },
  typeHints: {
    assignment: 'Los estudiantes entregan un trabajo, que queda por calificar.',
    activity: 'No se entrega nada. Puedes calificarla directamente.',
  },
  due: 'Para el {{date}}',
  dueToday: 'Para hoy',
  dueYesterday: 'Venció ayer',
  toGrade: '{{count, number}} por calificar',
  progress: '{{gradedCount, number}} de {{studentCount, number}} con nota',
  title: 'Título',
  titlePlaceholder: 'Por ejemplo, Las partes de una planta',
  type: 'Tipo',
  description: 'Descripción',
  module: 'Módulo',
  noModule: 'Sin módulo',
  noModules: 'Esta clase aún no tiene módulos. Añádelos en su pestaña Módulos.',
  dueAt: 'Fecha de entrega',
  maxPoints: 'Puntos',
  maxPointsHint: 'La nota más alta, hasta {{limit, number}}.',
  maxPointsMatrixHint:
    'Déjalo en blanco para usar el total de la rúbrica, sobre {{maximum, number}}.',
  matrix: 'Rúbrica',
  noMatrix: 'Sin rúbrica',
  delete: 'Eliminar actividad',
  deleteTitle: '¿Eliminar «{{title}}»?',
  marksLost_one: 'Se perderá {{count, number}} nota, con sus comentarios.',
  marksLost_other: 'Se perderán {{count, number}} notas, con sus comentarios.',
  filingsDetached_one:
    '{{count, number}} asignación seguirá con su estudiante como muestra.',
  filingsDetached_other:
    '{{count, number}} asignaciones seguirán con sus estudiantes como muestras.',
  deleteWarning: 'No se puede deshacer.',
  deleted: 'Actividad eliminada',
};
