import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  title: 'Estudiante',
  tabs: {
    overview: 'Resumen',
    evidence: 'Evidencias',
    goals: 'Objetivos',
    grades: 'Notas',
  },
  editClasses: 'Editar clases',
  enrolmentHint:
    'Elige en qué clases está {{name}}. Sus evidencias, objetivos y calificaciones siempre se conservan.',
  noClasses: 'Aún no hay clases. Crea una en Inicio.',
  recentEvidence: 'Evidencias, últimos {{days, number}} días',
  labelledCount: '{{label}}: {{value, number}}',
  averageScore: 'Nota media',
  scoreCount_one: 'De {{count, number}} nota',
  scoreCount_other: 'De {{count, number}} notas',
  averageHint: 'Sin contar trabajos en blanco ni exentos',
  noScores: 'Aún no hay notas',
  noScoresHint: 'Califica un trabajo con puntos o con rúbrica.',
  goalProgress: 'Progreso de los objetivos',
  noOpenGoals: 'No hay objetivos abiertos',
  allGoals: 'Todos los objetivos ({{total, number}})',
  latestFilings: 'Últimas asignaciones',
  allFilings: 'Todas las evidencias',
  filingCount_one: '{{count, number}} asignación',
  filingCount_other: '{{count, number}} asignaciones',
  filter: 'Filtrar',
  noEvidenceTitle: 'Aún no hay evidencias',
  noEvidenceMessage: 'Toca Capturar para registrar lo que observas.',
  classAverage: 'Media: {{percent}}',
  noGradesTitle: 'Aún no hay calificaciones',
  noGradesMessage:
    'Aquí aparecen las actividades de sus clases, listas para calificar.',
};
